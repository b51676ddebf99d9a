import { useState, type ReactElement } from 'react';

import { Button, Dialog, Notice, Row, Text } from '@/components/ui';
import { shareFile } from '@/services/device/share';
import { exportHistory, type ExportFormat } from '@/services/history';
import { useTranslation } from '@/services/i18n';

const FORMATS: ExportFormat[] = ['csv', 'json'];

/** It stays open under the share sheet, which iOS would dismiss along with a closing dialog. */
export function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'working' | 'failed'>('idle');

  function share(format: ExportFormat): void {
    setState('working');
    shareFile(exportHistory(format)).then(onClose, () => setState('failed'));
  }

  return (
    <Dialog
      visible
      title={t('history.export.title')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.close')} onPress={onClose} />
          <Row $gap="sm">
            {FORMATS.map((format) => (
              <Button
                key={format}
                label={format.toUpperCase()}
                testID={`export-${format}`}
                disabled={state === 'working'}
                onPress={() => share(format)}
              />
            ))}
          </Row>
        </>
      }
    >
      <Text>{t('history.export.message')}</Text>
      {state === 'working' && <Notice message={t('common.working')} />}
      {state === 'failed' && <Notice kind="error" message={t('history.export.failed')} />}
    </Dialog>
  );
}
