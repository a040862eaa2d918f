import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { InputEvents } from './useInputs';

/** An input's keyboard handling on a phone: Return saves and moves on, and the keyboard stays. */
export function useEntryInput(id: number, text: string, events: InputEvents) {
  const ref = useRef<TextInput>(null);
  const [{ length }] = useState(text);

  useEffect(() => {
    if (length > 0) ref.current?.setSelection(length, length);
  }, [length]);

  const props: TextInputProps = {
    // It takes the keyboard as it joins the window, straight from the input before it.
    autoFocus: true,
    submitBehavior: 'submit',
    returnKeyType: 'next',
    onSubmitEditing: () => events.submit(id),
    onKeyPress: ({ nativeEvent: { key } }) => events.key(key),
  };
  return { ref, props };
}
