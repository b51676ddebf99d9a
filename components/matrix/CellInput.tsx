import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { NUMBER_INPUT } from '@/components/number';
import { size, space, useTheme, type TextVariant } from '@/components/theme';
import { useTranslation } from '@/services/i18n';
import type { MatrixName } from '@/types/matrix';
import { cellId } from '@/utils/matrix';

import { cellAfter, registerCell, stepToCell } from './focus';
import { setCell, useMatrices } from './store';

/** The element that holds the reason for a bad cell. */
export const CELL_ERROR_ID = 'matrix-cell-error';

const ROW_STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface CellInputProps {
  name: MatrixName;
  row: number;
  column: number;
  variant: TextVariant;
  error?: string;
  /** For Enter in the last cell. */
  onFinish: () => void;
}

export const CellInput = memo(function CellInput({
  name,
  row,
  column,
  variant,
  error,
  onFinish,
}: CellInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, type, scheme } = useTheme();
  const text = useMatrices((inputs) => inputs[name].texts[row][column]);
  const [focused, setFocused] = useState(false);
  const id = cellId(name, row, column);
  const register = useCallback(
    (input: TextInput | null) => registerCell(name, row, column, input),
    [name, row, column],
  );
  const { fontFamily, fontSize } = type[variant];
  const ring = error ? colors.danger : focused ? colors.accentInk : 'transparent';

  return (
    <TextInput
      {...NUMBER_INPUT}
      ref={register}
      value={text}
      placeholder={focused ? undefined : '0'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentInk}
      keyboardAppearance={scheme}
      disableFullscreenUI
      returnKeyType="next"
      submitBehavior="submit"
      // The same, for react-native-web.
      blurOnSubmit={false}
      aria-label={t('matrix.cell', { name, row: row + 1, column: column + 1 })}
      aria-invalid={Boolean(error)}
      aria-describedby={error && CELL_ERROR_ID}
      accessibilityHint={error}
      testID={`matrix-${id}`}
      onChangeText={(typed) => setCell(name, row, column, typed)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onSubmitEditing={() => {
        const next = cellAfter(id);
        if (next) stepToCell(next);
        else onFinish();
      }}
      onKeyPress={(event) => {
        const step = ROW_STEPS[event.nativeEvent.key];
        if (!step) return;
        event.preventDefault();
        stepToCell(cellId(name, row + step, column));
      }}
      style={[
        styles.input,
        { fontFamily, fontSize, color: error ? colors.danger : colors.text },
        // The outline is a browser's own ring for the focus.
        { borderColor: ring, outlineColor: ring },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: '100%',
    minHeight: size.control,
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    borderWidth: 2 * size.line,
    textAlign: 'center',
  },
});
