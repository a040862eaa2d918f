export const CHIPS = {
  name: (what: string) => `Use ${what}`,
  sameAs: (hour: string) => `Same as ${hour}`,
  until: (hour: string) => `until ${hour}`,
  and: '+',
  linksTask: 'Links the task',
  noneYet: 'What you log is offered here next time.',
} as const;
