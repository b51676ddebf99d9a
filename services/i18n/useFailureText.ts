import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/types/errors';

/** Returns the function that puts a failure into the user's language. */
export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  return useCallback(({ code, position = 0 }) => t(`errors.${code}`, { position }), [t]);
}
