import { useEffect, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type TextInput, type TextInputProps } from 'react-native';
import type { OpenedSlot } from '@Core/slotChanges';
import { slotLabel } from '@Utils/dateLabels';
import type { EditorSession } from '../EditorSession';

const LAG_MS = 1000;

/** The field's keyboard handling on a phone: Return saves and moves on, and the keyboard stays. */
export function useEntryInput(session: EditorSession, opened: OpenedSlot) {
  const ref = useRef<TextInput>(null);
  const leftBehind = useRef<{ text: string; until: number } | null>(null);

  useLayoutEffect(() => {
    const { length } = session.form.values.text;
    ref.current?.focus();
    if (length > 0) ref.current?.setSelection(length, length);
  }, [session, opened]);

  // iOS has no live regions, and the focus stays in the field as the hour changes.
  const place = slotLabel(opened.address);
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(place);
  }, [place]);

  const props: TextInputProps = {
    submitBehavior: 'submit',
    returnKeyType: 'next',
    onSubmitEditing({ nativeEvent: { text } }) {
      const before = session.form.opened;
      session.saveAndNext();
      if (session.form.opened === before) return;
      leftBehind.current = { text, until: Date.now() + LAG_MS };
    },
    // The native field ignores being emptied if a key got there first, and reports the last
    // hour's text with that key after it. Only what follows belongs to this hour.
    onChangeText(text) {
      const old = leftBehind.current;
      const since = old && text.startsWith(old.text) ? text.slice(old.text.length) : '';
      const lags = old && since !== '' && Date.now() < old.until;
      if (!lags) leftBehind.current = null;
      session.form.type(lags ? since : text);
    },
  };
  return { ref, props };
}
