import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/number';
import { space } from '@/components/theme';
import { Button, Column, ExampleChips, Icon, IconButton, Touchable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

import { addFunction, editFunction, MAX_FUNCTIONS, removeFunction } from './store';
import type { Entry } from './useCurves';

const EXAMPLES = ['sin(x)', 'x^2-2', 'tan(x)'];
/** A function is wrong for most of the time it is typed, as in `si` or `x^`, so its reason waits. */
const PAUSE_MS = 700;

function FunctionField({ entry, removable }: { entry: Entry; removable: boolean }): ReactElement {
  const { t } = useTranslation();
  const { id, expression, visible, ink, curve, failure } = entry;
  const name = `${id}(x)`;
  const [settled, setSettled] = useState(expression);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(expression), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [expression]);
  return (
    <NumberField
      keepCase
      label={`${name} =`}
      spokenLabel={t('grapher.function', { name })}
      value={expression}
      error={settled === expression ? failure : undefined}
      hint={curve?.reading && `${t('calculator.readAs')} ${curve.reading}`}
      testID={`function-${id}`}
      onChangeText={(text) => editFunction(id, { expression: text })}
      trailing={
        <>
          <Touchable
            role="checkbox"
            aria-checked={visible}
            label={t('grapher.show', { name })}
            testID={`show-${id}`}
            style={styles.toggle}
            onPress={() => editFunction(id, { visible: !visible })}
          >
            <Icon name={visible ? 'eye-outline' : 'eye-off-outline'} tone="muted" />
            <View style={[styles.swatch, { backgroundColor: ink, opacity: visible ? 1 : 0.3 }]} />
          </Touchable>
          {removable && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('grapher.remove', { name })}
              testID={`remove-${id}`}
              onPress={() => removeFunction(id)}
            />
          )}
        </>
      }
    />
  );
}

export const FunctionList = memo(function FunctionList({ entries }: { entries: Entry[] }) {
  const { t } = useTranslation();
  return (
    <Column $gap="md">
      {entries.map((entry) => (
        <FunctionField key={entry.id} entry={entry} removable={entries.length > 1} />
      ))}
      {entries.every(({ expression }) => !expression) && (
        <ExampleChips
          expressions={EXAMPLES}
          onChoose={(expression) => editFunction(entries[0].id, { expression, visible: true })}
        />
      )}
      {entries.length < MAX_FUNCTIONS && (
        <Button icon="plus" label={t('grapher.add')} testID="add-function" onPress={addFunction} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center' },
  swatch: { width: space.xl, height: space.xs },
});
