import * as z from 'zod/mini';
import { stampField, textField } from '@Core/fields';
import { annualSnapshotSchema, segmentSchema, subscriptionSchema } from '@Core/platformData';
import { emailSchema } from '../accounts/accounts';

// What the platform may send. Other spellings, such as `#7d9` or `canceled`, are rewritten to the
// ones that the app reads. Anything else is left unchanged, for the app's own schema to refuse.

const MAX_SEGMENTS = 100;

function tidied<Schema extends z.ZodMiniType>(schema: Schema, tidy: (sent: unknown) => unknown) {
  return z.pipe(z.transform(tidy), schema);
}

const ifText = (tidy: (text: string) => unknown) => (sent: unknown) =>
  typeof sent === 'string' ? tidy(sent.trim()) : sent;

const emptyIfNull = (sent: unknown) => (sent === null ? '' : sent);
const trimmed = ifText(String);
const asId = (sent: unknown) => (Number.isSafeInteger(sent) ? String(sent) : trimmed(sent));
const asNumber = ifText((text) => (/^\d+$/.test(text) ? Number(text) : text));
const asColour = ifText((text) => text.replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3'));
const asTime = ifText((text) =>
  text
    .replace(' ', 'T')
    .replace(/(T.*[+-]\d\d)(\d\d)?$/, (_, start, end = '00') => `${start}:${end}`),
);
const asStatus = ifText((text) =>
  text.toLowerCase().replace(/[ -]/, '_').replace('canceled', 'cancelled'),
);

/** Refuses what `findProblem` objects to, without going on to check its members. */
function screened<Schema extends z.ZodMiniType>(
  schema: Schema,
  findProblem: (keys: string[]) => string | undefined,
) {
  const screen = z.transform((input: unknown, { issues }) => {
    const message = typeof input === 'object' && findProblem(Object.keys(input ?? {}));
    if (message) issues.push({ code: 'custom', message, input });
    return input;
  });
  return z.pipe(screen, schema);
}

const perSegment = <Schema extends z.ZodMiniType>(schema: Schema) =>
  screened(schema, ({ length }) =>
    length > MAX_SEGMENTS ? `There may be at most ${MAX_SEGMENTS} segments` : undefined,
  );

/** Extra fields are ignored, unless one of ours is missing: the extra one may be meant for it. */
function fields<Shape extends z.core.$ZodShape>(shape: Shape) {
  const known = Object.keys(shape);
  return screened(z.object(shape), (sent) => {
    const extra = sent.filter((name) => !known.includes(name));
    const missing = known.filter((name) => !sent.includes(name));
    if (extra.length === 0 || missing.length === 0) return undefined;
    const quoted = (names: string[]) => `"${names.slice(0, 5).join('", "')}"`;
    return `Unknown field ${quoted(extra)} sent without ${quoted(missing)}. Rename or remove it.`;
  });
}

export const timeInput = tidied(stampField, asTime);

/** The platform's list of deletion requests, as a restore reads it from a file. */
export const deletionListInput = z.object({
  deletionRequests: z.array(z.object({ email: emailSchema, deletionRequestedAt: timeInput })),
});

const oneLine = textField(120).check(z.regex(/^\P{Cc}*$/u, 'Must be one line of text'));
export const accountInput = fields({ displayName: z.optional(tidied(oneLine, emptyIfNull)) });

const segment = segmentSchema.shape;
const snapshot = annualSnapshotSchema.shape;
const subscription = subscriptionSchema.shape;
const score = tidied(snapshot.segmentScores.def.valueType, asNumber);

const segmentInput = fields({
  ...segment,
  id: tidied(segment.id, asId),
  colour: tidied(segment.colour, asColour),
  score: z._default(z.nullable(score), null),
});

export const segmentsInput = fields({
  segments: perSegment(
    z
      .array(segmentInput)
      .check(
        z.refine(
          (segments) => new Set(segments.map(({ id }) => id)).size === segments.length,
          'Two segments have the same id',
        ),
      ),
  ),
});

export const snapshotInput = fields({
  snapshot: z.nullable(
    fields({
      year: tidied(snapshot.year, asNumber),
      summary: tidied(snapshot.summary, emptyIfNull),
      segmentScores: perSegment(z.record(tidied(segment.id, asId), score)),
      updatedAt: timeInput,
    }),
  ),
});

export const subscriptionInput = fields({
  ...subscription,
  plan: tidied(subscription.plan, emptyIfNull),
  status: tidied(subscription.status, asStatus),
});
