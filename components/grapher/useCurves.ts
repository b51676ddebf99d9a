import { useLayoutEffect, useMemo } from 'react';

import { readableOn, useTheme } from '@/components/theme';
import { secureRandom } from '@/services/device/random';
import { useLocale } from '@/services/settings';
import type { Failure } from '@/types/errors';
import type { GraphFunction } from '@/types/grapher';
import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { compile, type Compiled } from '@/utils/plot/compile';

import { followLocale, useGrapher } from './store';

/** A blank function has neither a curve nor a failure. */
interface Outcome {
  curve?: Compiled;
  failure?: Failure;
}

export interface Entry extends GraphFunction, Outcome {
  /** Its colour on the theme's ground. */
  ink: string;
}

export type Drawn = Entry & { curve: Compiled };

function read(text: string, locale: Locale): Outcome {
  try {
    return { curve: compile(text, locale, secureRandom) };
  } catch (error) {
    if (!(error instanceof CalcError)) throw error;
    return error.failure.code === 'emptyExpression' ? {} : { failure: error.failure };
  }
}

/** So that typing in one field neither compiles nor samples the others again. */
const known: Record<Locale, WeakMap<GraphFunction, Outcome>> = {
  en: new WeakMap(),
  it: new WeakMap(),
};

function outcomeOf(one: GraphFunction, locale: Locale): Outcome {
  const outcome = known[locale].get(one) ?? read(one.expression, locale);
  known[locale].set(one, outcome);
  return outcome;
}

/** Every function with what became of its text, and those of them that are on the plot. */
export function useCurves(): { entries: Entry[]; drawn: Drawn[] } {
  const functions = useGrapher((state) => state.functions);
  const locale = useLocale();
  const { surface } = useTheme().colors;
  useLayoutEffect(() => followLocale(locale), [locale]);
  return useMemo(() => {
    const entries = functions.map((one) => ({
      ...one,
      ...outcomeOf(one, locale),
      ink: readableOn(one.color, [surface]),
    }));
    const drawn = entries.filter(
      (entry): entry is Drawn => entry.visible && entry.curve !== undefined,
    );
    return { entries, drawn };
  }, [functions, locale, surface]);
}
