import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { IconButton, Row, Segmented } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { resetView, useGrapher, zoom } from './store';

const AXES = [
  { value: 'both', label: 'x, y' },
  { value: 'x', label: 'x' },
  { value: 'y', label: 'y' },
] as const;

export const ViewControls = memo(function ViewControls(): ReactElement {
  const { t } = useTranslation();
  const axes = useGrapher((state) => state.zoomAxes);
  return (
    <Row $wrap $justify="space-between" style={styles.row}>
      <Row $wrap $gap="xs">
        <IconButton
          icon="magnify-minus-outline"
          label={t('grapher.zoomOut')}
          testID="zoom-out"
          onPress={() => zoom(1 / 2)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('grapher.zoomIn')}
          testID="zoom-in"
          onPress={() => zoom(2)}
        />
        <Segmented
          keepCase
          label={t('grapher.zoomAxes.label')}
          value={axes}
          onChange={(zoomAxes) => useGrapher.setState({ zoomAxes })}
          options={AXES.map((option) => ({
            ...option,
            spokenLabel: t(`grapher.zoomAxes.${option.value}`),
            testID: `zoom-${option.value}`,
          }))}
        />
      </Row>
      <IconButton
        icon="home-outline"
        label={t('grapher.reset')}
        testID="reset-view"
        onPress={resetView}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
