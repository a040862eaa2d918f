import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { AppText, type AppTextProps } from '@Components/AppText';
import { NEAR_LIMIT } from '@Components/LengthNote';
import { COMMON } from '@Constants/Wording/common';
import { isTooLong } from '@Core/editor/saving';
import { TEXT_LIMITS } from '@Core/limits';
import { diaryEntrySchema } from '@Core/records';
import { textLength } from '@Core/text';
import { useChosenSegment, useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { noteOf } from '../sheetWording';
import { useStyles } from '../styles';

// These stand on the field's edges, where they take no room from the sheet.

function EdgeText({ style, ...rest }: AppTextProps) {
  return (
    <AppText
      variant="caption"
      ink="danger"
      maxFontSizeMultiplier={useSizes().mostScale}
      style={[useStyles().edgeText, style]}
      {...rest}
    />
  );
}

/** What the entry's schema says of text that cannot be saved. */
function FieldError() {
  const text = useSheet(({ edit }) => edit.text);
  const isRefused = useSheet((visit) => visit.isRefused);
  const { setValue, formState } = useForm({
    resolver: zodResolver(z.object({ text: diaryEntrySchema.shape.text })),
  });
  useEffect(() => setValue('text', text, { shouldValidate: true }), [setValue, text]);
  const message = formState.errors.text?.message;
  return (
    message !== undefined && <EdgeText role={isRefused ? 'alert' : undefined}>{message}</EdgeText>
  );
}

/** Above the field: what Save will replace or take out, or why it cannot save. */
export const FieldNote = memo(function FieldNote() {
  const isInvalid = useSheet(({ edit }) => isTooLong(edit.text));
  const note = useSheet(noteOf);
  return (
    <View aria-live="polite" style={[useStyles().note, { minHeight: useSizes().heights.note }]}>
      {isInvalid ? <FieldError /> : note !== '' && <EdgeText numberOfLines={3}>{note}</EdgeText>}
    </View>
  );
});

/** Below the field: the chosen segment's whole name, and a counter near the limit. */
export const FieldLabels = memo(function FieldLabels() {
  const styles = useStyles();
  const { heights } = useSizes();
  const segment = useChosenSegment();
  const left = useSheet(({ edit }) =>
    Math.min(TEXT_LIMITS.entry - textLength(edit.text), NEAR_LIMIT + 1),
  );
  const label = { variant: 'small', ink: 'muted', numberOfLines: 1 } as const;
  return (
    <View style={[styles.labels, { bottom: -heights.label / 2 }]}>
      {segment && <EdgeText {...label}>{segment.name}</EdgeText>}
      {left >= 0 && left <= NEAR_LIMIT && (
        <EdgeText {...label} style={styles.counter}>
          {COMMON.charactersLeft(left)}
        </EdgeText>
      )}
    </View>
  );
});
