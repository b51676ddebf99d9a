import { useEffect, useRef, useState } from 'react';

import { notify } from '@/components/ui';
import { CLIPBOARD_LIMIT, copyText } from '@/services/device/clipboard';
import { shareFile } from '@/services/device/share';
import { readAloud, type Reading } from '@/services/device/speech';
import { useFailureText, useTranslation } from '@/services/i18n';
import { useLocale } from '@/services/settings';
import type { ShownValue } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { lengthOf, rawPieces, sayRaw, writeOut, type Form } from '@/utils/format';

import { pieceChunks, readPieces } from './read-pieces';
import { useSpokenWords } from './useSpokenValue';

export interface DigitActions {
  /** A value too long for the clipboard is shared instead. */
  copy(): void;
  share(): void;
  /** Digits are being fetched for a copy or a share. */
  busy: boolean;
  toggleReading(): void;
  reading: boolean;
}

const FILE_CHUNK = 250_000;
/** Some browsers' voices fall silent after about fifteen seconds of one phrase. */
const PHRASE_DIGITS = 25;

/** Copy, share and read aloud, for all the digits of a value in one form. */
export function useDigitActions(value: ShownValue, form: Form): DigitActions {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const words = useSpokenWords();
  const locale = useLocale();
  const [busy, setBusy] = useState(false);
  const [reading, setReading] = useState<Reading>();
  const pieces = rawPieces(writeOut(value.summary, form), locale);

  const voice = useRef<Reading>(undefined);
  useEffect(() => () => voice.current?.stop(), [value.recipe, form]);

  const reportAs = (fallback: string) => (error: unknown) =>
    notify(error instanceof CalcError ? failureText(error.failure) : fallback, { kind: 'error' });

  function run(work: () => Promise<void>, failed: string): void {
    if (busy) return;
    setBusy(true);
    void work()
      .catch(reportAs(failed))
      .finally(() => setBusy(false));
  }

  function share(): void {
    const name = typeof form === 'number' ? `result-base-${form}.txt` : `result-${form}.txt`;
    const chunks = pieceChunks(value, pieces, FILE_CHUNK);
    run(() => shareFile({ name, mimeType: 'text/plain', chunks }), t('number.shareFailed'));
  }

  function copy(): void {
    const length = lengthOf(pieces);
    if (length > CLIPBOARD_LIMIT) {
      notify(t('number.sharedInstead'));
      share();
      return;
    }
    run(async () => {
      await copyText(readPieces(value, pieces, 0, length));
      notify(t('number.copied'), { kind: 'success' });
    }, t('number.copyFailed'));
  }

  async function* phrases(): AsyncGenerator<string> {
    for await (const chunk of pieceChunks(value, pieces, PHRASE_DIGITS)) yield sayRaw(chunk, words);
  }

  function toggleReading(): void {
    if (reading) {
      reading.stop();
      setReading(undefined);
      return;
    }
    const started = readAloud(phrases(), locale);
    voice.current = started;
    setReading(started);
    void started.finished
      .catch(reportAs(t('number.speechFailed')))
      .finally(() => setReading((latest) => (latest === started ? undefined : latest)));
  }

  return { copy, share, busy, toggleReading, reading: reading !== undefined };
}
