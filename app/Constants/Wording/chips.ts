export const CHIPS = {
  name: (what: string) => `Use ${what}`,
  save: (until: string) => `Save ${until}`,
  sameAs: (hour: string) => `Same as ${hour}`,
  until: (hour: string) => `until ${hour}`,
  and: '+',
  or: 'or',
  linksTask: 'Links the task',
  noneYet: 'What you log is offered here next time.',
} as const;
