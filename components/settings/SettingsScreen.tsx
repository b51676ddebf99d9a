import type { ReactElement } from 'react';

import { Rule, Screen, Sheet, ToggleRow } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { updateSettings, useSettings } from '@/services/settings';

import { AccentSetting } from './AccentSetting';
import { ChoiceSetting } from './ChoiceSetting';
import { ClearHistory } from './ClearHistory';
import { CountSetting } from './CountSetting';
import { CrashReporting } from './CrashReporting';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const grouped = useSettings((settings) => settings.groupDigits);
  return (
    <Screen title={t('common.tabs.settings')} testID="settings">
      <Sheet title={t('settings.appearance')}>
        <ChoiceSetting name="theme" words={t('settings.theme', { returnObjects: true })} />
        <AccentSetting />
        <ChoiceSetting name="language" words={t('settings.language', { returnObjects: true })} />
      </Sheet>
      <Sheet title={t('settings.numbers')}>
        <ToggleRow
          label={t('settings.groupDigits')}
          testID="groupDigits"
          value={grouped}
          onChange={(groupDigits) => void updateSettings({ groupDigits })}
        />
        <ChoiceSetting name="angleUnit" words={t('settings.angleUnit', { returnObjects: true })} />
        <CountSetting name="decimalPlaces" />
        <CountSetting name="maxDigits" />
      </Sheet>
      <Sheet title={t('settings.data')}>
        <CrashReporting />
        <Rule />
        <ClearHistory />
      </Sheet>
    </Screen>
  );
}
