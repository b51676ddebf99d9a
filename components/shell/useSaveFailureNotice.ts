import { useEffect } from 'react';

import { notify } from '@/components/ui';
import { onSaveFailure } from '@/services/history';
import { i18n } from '@/services/i18n';
import { useSettings } from '@/services/settings';

/** Tells the user of each entry or setting that could not be saved, whichever screen it came from. */
export function useSaveFailureNotice(): void {
  const failedSaves = useSettings((settings) => settings.failedSaves);
  useEffect(() => {
    if (failedSaves > 0) notify(i18n.t('common.settingsNotSaved'), { kind: 'error' });
  }, [failedSaves]);
  useEffect(
    () => onSaveFailure((why) => notify(i18n.t(`calculator.notSaved.${why}`), { kind: 'error' })),
    [],
  );
}
