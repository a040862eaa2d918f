import * as z from 'zod/mini';
import {
  dateField,
  requiredTextField,
  segmentIdField,
  stampField,
  textField,
  wholeNumberField,
} from './fields';

const score = wholeNumberField(0, 10);

export const segmentSchema = z.object({
  id: segmentIdField,
  name: requiredTextField(80, 'A segment needs a name'),
  colour: z.string().check(z.trim(), z.regex(/^#[0-9a-f]{6}$/i, 'Use the form #RRGGBB')),
  score: z._default(z.nullable(score), null),
  scoredAt: z._default(z.nullable(dateField), null),
});

export const annualSnapshotSchema = z.object({
  year: wholeNumberField(1970, 9999),
  summary: textField(5000),
  segmentScores: z.record(segmentIdField, score),
  updatedAt: stampField,
});

export const subscriptionSchema = z.object({
  plan: textField(120),
  status: z.enum(['active', 'trialing', 'past_due', 'cancelled', 'none']),
  renewsAt: z._default(z.nullable(dateField), null),
});

export type Segment = z.infer<typeof segmentSchema>;
export type AnnualSnapshot = z.infer<typeof annualSnapshotSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = { plan: '', status: 'none', renewsAt: null };

/** An account's segments until the platform sets its own, so that colour works at once. */
export const STARTER_SEGMENTS: Segment[] = Object.entries({
  Health: '#7FD1A0',
  Career: '#8FB4FF',
  Money: '#F2CF66',
  Family: '#FFA98A',
  Friends: '#6FD3DB',
  Love: '#F7A1C4',
  Growth: '#BBA5F5',
  Fun: '#C5DC6E',
}).map(([name, colour]) => ({ id: name.toLowerCase(), name, colour, score: null, scoredAt: null }));
