import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Names the browser tab. */
export function useDocumentTitle(title: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'web' && title !== undefined) document.title = title;
  }, [title]);
}
