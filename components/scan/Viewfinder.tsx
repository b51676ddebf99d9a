import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '@/components/theme';
import { Button, Column, Frame, JobStatus, Text } from '@/components/ui';
import type { LiveCamera } from '@/services/device/camera-types';
import { useTranslation } from '@/services/i18n';

import { CameraPreview } from './CameraPreview';
import { ScanPage } from './ScanPage';

interface ViewfinderProps {
  reading: boolean;
  onCapture: (camera: LiveCamera) => void;
  onCancel: () => void;
  onError: () => void;
}

const SIDE_PANEL = 240;
const SHUTTER_HEIGHT = 56;

/** The preview stays while a photo is read, since unmounting it would abort the capture. */
export function Viewfinder({
  reading,
  onCapture,
  onCancel,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [camera, setCamera] = useState<LiveCamera>();
  const landscape = width > height;
  return (
    <ScanPage scroll={false}>
      <View style={[styles.page, landscape && styles.sideBySide]}>
        <Frame accessible role="img" aria-label={t('scan.preview')} style={styles.preview}>
          <CameraPreview onReady={setCamera} onError={onError} />
        </Frame>
        <Column $gap="md" style={landscape && styles.sidePanel}>
          <Text variant="small" tone="muted" align="center">
            {t('scan.aim')}
          </Text>
          <View style={styles.controls}>
            {reading ? (
              <JobStatus label={t('scan.reading')} onCancel={onCancel} />
            ) : (
              <Button
                variant="primary"
                icon="camera-outline"
                label={t('scan.capture')}
                testID="capture"
                disabled={!camera}
                onPress={() => camera && onCapture(camera)}
                style={styles.shutter}
              />
            )}
          </View>
        </Column>
      </View>
    </ScanPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.lg, padding: space.lg },
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 1, minHeight: size.key, overflow: 'hidden' },
  sidePanel: { width: SIDE_PANEL, justifyContent: 'center' },
  controls: { minHeight: SHUTTER_HEIGHT, justifyContent: 'center' },
  shutter: { minHeight: SHUTTER_HEIGHT },
});
