import { useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';
import type { InputEvents } from './useInputs';

// Safari ends a composition before it sends the Return that ended it, marked only by this code.
const COMPOSING_KEY_CODE = 229;

const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

/** An input's keyboard handling in a browser: Return saves and moves on, and the focus stays. */
export function useEntryInput(id: number, _text: string, events: InputEvents) {
  const ref = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const field = ref.current as unknown as HTMLTextAreaElement | null;
    field?.focus({ preventScroll: true });
    field?.setSelectionRange(field.value.length, field.value.length);
  }, []);

  const props: TextInputProps = {
    enterKeyHint: 'next',
    style: GROWS_WITH_TEXT,
    onKeyPress(event) {
      const key = event.nativeEvent as unknown as KeyboardEvent;
      const composing = key.isComposing || key.keyCode === COMPOSING_KEY_CODE;
      if (key.key !== 'Enter' || key.shiftKey || composing) return;
      event.preventDefault();
      if (!key.repeat) events.submit(id);
    },
  };
  return { ref, props };
}
