import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useNumberStyle } from '@/components/number/useNumberStyle';
import { onHistoryChange } from '@/services/history';

import { refreshWidget } from './platform';

/** Keeps the widget in step with history, the language, the orientation and the size of text. */
export function useWidget(): void {
  const style = useNumberStyle();
  useEffect(() => {
    const refresh = (): void => void refreshWidget(style);
    refresh();
    const unsubscribe = onHistoryChange(refresh);
    const resizing = Dimensions.addEventListener('change', refresh);
    return () => {
      unsubscribe();
      resizing.remove();
    };
  }, [style]);
}
