export const WHEEL = {
  title: 'Wheel of Life',
  refresh: 'Refresh',
  signInToRefresh: 'Sign in again to bring this page up to date',
  connect: 'Connect to load your wheel',
  connectHint: 'Once it has loaded, it stays on this device.',
  fetched: (moment: string) => `Last fetched ${moment}`,
  asOf: (moment: string) => `Could not refresh. Shown as of ${moment}`,
  noSegments: 'No segments yet',
  noSegmentsHint: 'Set up your Wheel of Life on the web, and it will show here.',
  notScored: 'Not scored yet',
  scoreOnWeb: 'Score your wheel on the web, and it fills in here.',
  scoreOf: (name: string, score: number | null) =>
    `${name}: ${score === null ? 'Not scored yet' : `${score} out of 10`}`,
  scores: 'Scores',
  chart: (scores: string) => `Wheel of Life chart. ${scores}`,
  snapshot: 'Annual snapshot',
  noSnapshot: 'No annual snapshot yet. It will show here once it is made on the web.',
  unnamedScores: (count: number) =>
    count === 1
      ? '1 score is for a segment that has left your wheel. See it on the web.'
      : `${count} scores are for segments that have left your wheel. See them on the web.`,
  updated: (moment: string) => `Updated ${moment}`,
} as const;
