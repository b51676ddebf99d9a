import { useEffect } from 'react';

import { notify } from '@/components/ui';
import { onSaveFailure } from '@/services/history';
import { i18n } from '@/services/i18n';

/** Tells the user of each entry that History could not take, whichever screen it came from. */
export function useSaveFailureNotice(): void {
  useEffect(
    () => onSaveFailure((why) => notify(i18n.t(`calculator.notSaved.${why}`), { kind: 'error' })),
    [],
  );
}
