import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui';
import { settingRules, updateSettings, useSettings } from '@/services/settings';
import type { Settings } from '@/types/settings';

import { Labelled } from './Labelled';

interface ChoiceSettingProps<Name extends 'theme' | 'language' | 'angleUnit'> {
  name: Name;
  words: Record<Settings[Name] | 'label', string>;
}

export function ChoiceSetting<Name extends 'theme' | 'language' | 'angleUnit'>({
  name,
  words,
}: ChoiceSettingProps<Name>): ReactElement {
  const chosen = useSettings((settings): Settings[Name] => settings[name]);
  const values = settingRules[name].options as Settings[Name][];
  return (
    <Labelled label={words.label}>
      <Segmented
        label={words.label}
        options={values.map((value) => ({
          value,
          label: words[value],
          testID: `${name}-${value}`,
        }))}
        value={chosen}
        onChange={(value) => void updateSettings({ [name]: value })}
      />
    </Labelled>
  );
}
