import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import type { DigitActions } from './useDigitActions';

interface ActionButtonProps {
  actions: DigitActions;
  /** The value's name, to tell its button from those of other values. */
  name?: string;
  testID?: string;
}

export function CopyButton({ actions, name, testID }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={actions.busy ? 'timer-sand' : 'content-copy'}
      tone="muted"
      label={name ? t('number.copyNamed', { name }) : t('number.copy')}
      aria-busy={actions.busy}
      testID={testID}
      onPress={actions.copy}
    />
  );
}

export function ReadButton({ actions, name, testID }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const start = name ? t('number.readAllNamed', { name }) : t('number.readAll');
  return (
    <IconButton
      icon={actions.reading ? 'stop' : 'volume-high'}
      tone={actions.reading ? 'text' : 'muted'}
      label={actions.reading ? t('number.stopReading') : start}
      testID={testID}
      onPress={actions.toggleReading}
    />
  );
}
