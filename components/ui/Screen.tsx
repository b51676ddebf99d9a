import { router, useIsFocused, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/services/i18n';

import { IconButton } from './Button';
import { Page, type PageProps } from './Page';
import { useDocumentTitle } from './useDocumentTitle';

export interface ScreenProps extends Omit<PageProps, 'leading'> {
  /** Shows a back button. It leads here when the screen was opened directly, by a link. */
  back?: Href;
}

/** A route's page: it also names the browser tab and offers the way back. */
export function Screen({ back, ...page }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  useDocumentTitle(useIsFocused() ? `${page.title} · ${t('common.appName')}` : undefined);
  const leading = back && (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      testID="back"
      onPress={() => (router.canDismiss() ? router.back() : router.replace(back))}
    />
  );
  return <Page {...page} leading={leading} role="main" />;
}
