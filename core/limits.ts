/** Text limits, in Unicode code points after trimming. */
export const TEXT_LIMITS = {
  entry: 280,
  title: 120,
  target: 280,
  pulseNote: 500,
  reflectionAnswer: 1000,
  segmentId: 100,
} as const;

/** How many versions a routine's history keeps: an edit a week for 19 years. */
export const ROUTINE_VERSIONS = 1000;

export const SYNC_LIMITS = {
  pushItems: 500,
  pushBytes: 4 * 1024 * 1024,
  /** JSON values of any kind, counted through every list and map. */
  pushValues: 60_000,
  /** Of stored records that one push may merge into. */
  pushMergedBytes: 16 * 1024 * 1024,
  /** This and `recordBytes` leave room for a routine's full history. */
  recordValues: 30_000,
  recordDepth: 16,
  recordBytes: 512 * 1024,
  /** A record's own text and those that await a decision beside it. */
  recordTexts: 100,
  /** How many replaced texts a record remembers: enough for one edit to dismiss all that it holds. */
  replaced: 128,
  diaryBytes: 1024 * 1024 * 1024,
  pullRows: 2000,
  pullBytes: 4 * 1024 * 1024,
} as const;
