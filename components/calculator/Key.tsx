import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, useTheme, type TextVariant } from '@/components/theme';
import { Icon, Touchable } from '@/components/ui';
import { backspace, clear, pressKey, submit } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import type { Locale } from '@/types/value';

import { KeyLabel } from './KeyLabel';
import { faceOf, isDigitKey, type KeyId } from './keys';
import { useRolloverKey } from './rollover';

interface KeyProps {
  id: KeyId;
  locale: Locale;
  /** Called after the key has typed. */
  onTyped?: () => void;
}

const HOLD_MS = 400;
const REPEAT_MS = 70;
const FILLS = {
  digit: 'surface',
  operator: 'raised',
  function: 'background',
  accent: 'accent',
} as const;
const COMMANDS: Partial<Record<KeyId, () => void>> = { equals: submit, clear, backspace };

function variantFor(label: string): TextVariant {
  return label.length === 1 ? 'numberLarge' : label.length <= 5 ? 'number' : 'numberSmall';
}

/** Pressable's props for a key that repeats `action` while it is held. */
function useRepeat(action: () => void): object {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stop = (): void => clearInterval(timer.current);
  useEffect(() => stop, []);
  return {
    delayLongPress: HOLD_MS,
    onLongPress() {
      stop();
      action();
      timer.current = setInterval(action, REPEAT_MS);
    },
    onPressOut: stop,
  };
}

export function Key({ id, locale, onTyped }: KeyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const repeat = useRepeat(backspace);
  const { label, icon, text, tone } = faceOf(id, locale);

  function spokenName(): string {
    if (!isDigitKey(id)) return t(`calculator.keys.${id}`);
    return id > '9' ? t('calculator.hexDigit', { digit: id }) : id;
  }

  function press(): void {
    if (text === undefined) return COMMANDS[id]?.();
    pressKey(text);
    onTyped?.();
  }

  const ref = useRolloverKey(press);
  return (
    <Touchable
      ref={ref}
      label={spokenName()}
      testID={`key-${id}`}
      accented={tone === 'accent'}
      onPress={press}
      {...(id === 'backspace' && repeat)}
      style={[keyStyles.key, { backgroundColor: colors[FILLS[tone]] }]}
    >
      {icon ? (
        <Icon name={icon} />
      ) : (
        <KeyLabel variant={variantFor(label)} tone={tone === 'accent' ? 'onAccent' : 'text'}>
          {label}
        </KeyLabel>
      )}
    </Touchable>
  );
}

export const keyStyles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: size.key,
    minHeight: size.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 0,
    userSelect: 'none',
  },
});
