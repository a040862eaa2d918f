import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { diaryEntrySchema } from '@Core/records';
import { useVisit } from './useVisit';

const resolver = zodResolver(z.object({ text: diaryEntrySchema.shape.text }));

/** What is wrong with text that could not be saved, until it is changed. */
export function useEntryError(): string | undefined {
  const refused = useVisit((visit) => (visit.refused === 'invalidText' ? visit.values.text : null));
  const { setValue, formState } = useForm({ resolver, defaultValues: { text: '' } });
  const { errors } = formState;

  useEffect(() => {
    if (refused !== null) setValue('text', refused, { shouldValidate: true });
  }, [refused, setValue]);

  return refused === null ? undefined : errors.text?.message;
}
