import type { ReactElement } from 'react';

import { EmptyState, notify, type Action } from '@/components/ui';
import { openCameraSettings } from '@/services/device/camera';
import { useTranslation } from '@/services/i18n';

import { Review } from './Review';
import { ScanPage } from './ScanPage';
import { Setback } from './Setback';
import { useCameraAccess } from './useCameraAccess';
import { useScan } from './useScan';
import { Viewfinder } from './Viewfinder';

function useRetry(onPress: () => void): Action {
  const { t } = useTranslation();
  return { label: t('common.retry'), testID: 'scan-retry', onPress };
}

function Scanner({ onCameraError }: { onCameraError: () => void }): ReactElement {
  const { t } = useTranslation();
  const { step, capture, restart } = useScan();
  const retry = useRetry(restart);
  switch (step.name) {
    case 'found':
      return <Review expressions={step.expressions} onRescan={restart} />;
    case 'nothing':
    case 'failed':
      return (
        <Setback
          icon={step.name === 'nothing' ? 'text-search' : 'alert-outline'}
          title={t(`scan.${step.name}.title`)}
          message={t(`scan.${step.name}.message`)}
          action={retry}
        />
      );
    default:
      return (
        <Viewfinder
          reading={step.name === 'reading'}
          onCapture={capture}
          onCancel={restart}
          onError={onCameraError}
        />
      );
  }
}

function Denied({ retry }: { retry: Action }): ReactElement {
  const { t } = useTranslation();
  const reportFailure = (): void => notify(t('scan.denied.notOpened'), { kind: 'error' });
  const settings = openCameraSettings && {
    label: t('scan.denied.openSettings'),
    testID: 'open-settings',
    onPress: () => void openCameraSettings?.().catch(reportFailure),
  };
  return (
    <Setback
      icon="camera-off-outline"
      title={t('scan.denied.title')}
      message={`${t('scan.purpose')} ${t(settings ? 'scan.denied.onPhone' : 'scan.denied.inBrowser')}`}
      action={settings ?? retry}
      testID="camera-denied"
    />
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { access, askAgain, markUnavailable } = useCameraAccess();
  const retry = useRetry(askAgain);
  switch (access) {
    case 'asking':
      return (
        <ScanPage>
          <EmptyState icon="camera-outline" title={t('scan.asking')} message={t('scan.purpose')} />
        </ScanPage>
      );
    case 'denied':
      return <Denied retry={retry} />;
    case 'unavailable':
      return (
        <Setback
          icon="camera-off-outline"
          title={t('scan.unavailable.title')}
          message={t('scan.unavailable.message')}
          action={retry}
        />
      );
    case 'granted':
      return <Scanner onCameraError={markUnavailable} />;
  }
}
