import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TimeTaken } from '@/components/engine';
import { ValueView } from '@/components/number';
import { Button, Sheet } from '@/components/ui';
import { openRecipe } from '@/services/calculator';
import { useTranslation } from '@/services/i18n';
import type { ShownValue } from '@/types/value';

/** A term and its digit count. The Calculator is sent its recipe, never its digits. */
export function TermSheet({ term, ms }: { term: ShownValue; ms: number }): ReactElement {
  const { t } = useTranslation();

  function send(): void {
    openRecipe(term.recipe);
    router.navigate('/');
  }

  return (
    <Sheet keepCase title={term.recipe.expression} testID="sequence-result">
      <ValueView variant="hero" value={term} testID="sequence-value" />
      <Button
        icon="calculator-variant-outline"
        label={t('sequences.send')}
        testID="sequence-send"
        onPress={send}
      />
      <TimeTaken ms={ms} />
    </Sheet>
  );
}
