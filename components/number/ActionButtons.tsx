import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import type { DigitActions } from './useDigitActions';

interface ActionButtonProps {
  actions: DigitActions;
  testID?: string;
}

/** `name` is the value's, to tell its button from those of other values. */
export function CopyButton({
  actions,
  name,
  testID,
}: ActionButtonProps & { name?: string }): ReactElement {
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

export function ReadButton({ actions, testID }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={actions.reading ? 'stop' : 'volume-high'}
      tone={actions.reading ? 'text' : 'muted'}
      label={actions.reading ? t('number.stopReading') : t('number.readAll')}
      testID={testID}
      onPress={actions.toggleReading}
    />
  );
}
