import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';

import {
  backspace,
  escape,
  fullText,
  insertText,
  LONGEST_UNFOLDED,
  resumeEditing,
  select,
  submit,
  useCalculator,
} from '@/services/calculator';

const CONTROL = 'a, button, [role="button"], [role="radio"], [role="tab"]';
/** Pressing these leaves the focus, and so the cursor, in the field. */
const KEYS = '[data-testid="keypad"], [data-testid="calculator-tools"]';

const within = (event: Event, selector: string): boolean =>
  event.target instanceof Element && event.target.closest(selector) !== null;

const dialogIsOpen = (): boolean => document.querySelector('[aria-modal="true"]') !== null;

/** While the Calculator is on show, the whole page's keys and pastes go to the field. */
export function useBrowserInput(inputRef: RefObject<HTMLTextAreaElement | null>): void {
  useFocusEffect(
    useCallback(() => {
      const field = inputRef.current;
      if (!field) return;
      const focus = (): void => field.focus({ preventScroll: true });
      // The browser reports a new selection a moment late, and the next edit may be sooner.
      const readSelection = (): void =>
        select({ start: field.selectionStart, end: field.selectionEnd });

      function instead(event: Event, action: () => void): void {
        event.preventDefault();
        action();
      }

      function onKeyDown(event: KeyboardEvent): void {
        const shortcut = (event.ctrlKey || event.metaKey) && !event.getModifierState('AltGraph');
        if (shortcut || event.isComposing || dialogIsOpen()) return;
        const { key } = event;
        if ((key === 'Enter' || key === ' ') && within(event, CONTROL)) return;
        if (key === 'Enter') instead(event, submit);
        else if (key === 'Escape') instead(event, escape);
        else if (/^(End|ArrowRight)$/.test(key) && event.target === field) resumeEditing();
        else if (key.length === 1 || key === 'Backspace' || key === 'Dead') focus();
      }

      function onBeforeInput(event: InputEvent): void {
        if (event.target !== field) return;
        readSelection();
        const text = event.data ?? '';
        if (text === '=' || event.inputType === 'insertLineBreak') instead(event, submit);
        else if (text.length > LONGEST_UNFOLDED) instead(event, () => insertText(text));
      }

      function onPaste(event: ClipboardEvent): void {
        const text = event.clipboardData?.getData('text/plain').trim();
        if (!text || dialogIsOpen()) return;
        if (event.target === field) readSelection();
        instead(event, () => insertText(text));
        focus();
      }

      /** A fold's label is no use elsewhere, so the clipboard gets the text that it stands for. */
      function onCopy(event: ClipboardEvent): void {
        if (event.target !== field) return;
        readSelection();
        const { draft } = useCalculator.getState();
        const text = draft.text.slice(draft.selection.start, draft.selection.end);
        const unfolded = fullText({ ...draft, text });
        if (unfolded === text) return;
        instead(event, () => event.clipboardData?.setData('text/plain', unfolded));
        if (event.type === 'cut') backspace();
      }

      const listening = new AbortController();
      const options = { capture: true, signal: listening.signal };
      document.addEventListener('keydown', onKeyDown, options);
      document.addEventListener('beforeinput', onBeforeInput, options);
      document.addEventListener('paste', onPaste, options);
      field.addEventListener('pointerdown', resumeEditing, options);
      document.addEventListener('copy', onCopy, options);
      document.addEventListener('cut', onCopy, options);
      document.addEventListener(
        'mousedown',
        (event) => within(event, KEYS) && instead(event, focus),
        options,
      );
      return () => listening.abort();
    }, [inputRef]),
  );
}
