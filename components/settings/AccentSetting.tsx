import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, useTheme } from '@/components/theme';
import { Icon, Row, TextField, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { DEFAULT_SETTINGS, settingRules, updateSettings, useSettings } from '@/services/settings';

import { Labelled } from './Labelled';

const SWATCHES = [
  ['amber', DEFAULT_SETTINGS.accentColor],
  ['orange', '#FF7A33'],
  ['red', '#E5484D'],
  ['pink', '#F27DB8'],
  ['violet', '#9B7BF5'],
  ['blue', '#3D9BFF'],
  ['teal', '#22C3C3'],
  ['green', '#5CC76B'],
] as const;

const readHex = (text: string): string => text.trim().replace(/^#?/, '#').toUpperCase();
const isHex = (text: string): boolean => settingRules.accentColor.safeParse(readHex(text)).success;

export function AccentSetting(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accent = useSettings((settings) => settings.accentColor.toUpperCase());
  const [typed, setTyped] = useState<string>();
  const [refused, setRefused] = useState(false);

  function enter(text: string): void {
    setTyped(text);
    setRefused(false);
    if (isHex(text)) void updateSettings({ accentColor: readHex(text) });
  }

  return (
    <>
      <Labelled label={t('settings.accent.label')}>
        <Row $wrap $gap="sm" role="radiogroup" aria-label={t('settings.accent.label')}>
          {SWATCHES.map(([name, color]) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={color === accent}
              label={t(`settings.accent.${name}`)}
              testID={`accent-${name}`}
              onPress={() => enter(color)}
              style={[styles.swatch, { backgroundColor: color, borderColor: colors.line }]}
            >
              {color === accent && <Icon name="check" tone="onAccent" />}
            </Touchable>
          ))}
        </Row>
      </Labelled>
      <TextField
        mono
        testID="accent-hex"
        label={t('settings.accent.hex')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed ?? accent}
        error={refused ? t('settings.accent.invalid') : undefined}
        onChangeText={enter}
        onBlur={() => (isHex(typed ?? accent) ? setTyped(undefined) : setRefused(true))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderWidth: size.line },
});
