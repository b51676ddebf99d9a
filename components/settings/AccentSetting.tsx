import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, swatches, useTheme } from '@/components/theme';
import { Icon, Row, TextField, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { updateSettings } from '@/services/settings';

import { Labelled } from './Labelled';
import { useTypedSetting } from './useTypedSetting';

const NAMES = Object.keys(swatches) as (keyof typeof swatches)[];
/** Two rows of four on any phone, where eight would leave one alone on a second row. */
const SWATCH_WIDTH = '22%';

const readHex = (text: string): string => text.trim().replace(/^#?/, '#').toUpperCase();

export function AccentSetting(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, refused, field } = useTypedSetting('accentColor', readHex);
  return (
    <>
      <Labelled label={t('settings.accent.label')}>
        <Row $wrap $gap="sm" role="radiogroup" aria-label={t('settings.accent.label')}>
          {NAMES.map((name) => {
            const color = swatches[name];
            const chosen = color === value.toUpperCase();
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={chosen}
                label={t(`settings.accent.${name}`)}
                testID={`accent-${name}`}
                onPress={() => void updateSettings({ accentColor: color })}
                style={[styles.swatch, { backgroundColor: color, borderColor: colors.line }]}
              >
                {chosen && <Icon name="check" tone="onAccent" />}
              </Touchable>
            );
          })}
        </Row>
      </Labelled>
      <TextField
        {...field}
        mono
        testID="accent-hex"
        label={t('settings.accent.hex')}
        autoCapitalize="characters"
        autoCorrect={false}
        error={refused ? t('settings.accent.invalid') : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: SWATCH_WIDTH,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.line,
  },
});
