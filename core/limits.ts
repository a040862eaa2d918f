/** Text limits, in Unicode code points after trimming. */
export const TEXT_LIMITS = {
  entry: 280,
  title: 120,
  target: 280,
  pulseNote: 500,
  reflectionAnswer: 1000,
  segmentId: 100,
} as const;

export const SYNC_LIMITS = {
  pushItems: 500,
  pushBytes: 4 * 1024 * 1024,
  pullRows: 2000,
} as const;
