import { useEffect } from 'react';

import { useNumberStyle } from '@/components/number/useNumberStyle';
import { onHistoryChange } from '@/services/history';

import { refreshWidget } from './platform';

/** Keeps the widget in step with history and the language, starting now. */
export function useWidget(): void {
  const style = useNumberStyle();
  useEffect(() => {
    const refresh = (): void => void refreshWidget(style);
    refresh();
    return onHistoryChange(refresh);
  }, [style]);
}
