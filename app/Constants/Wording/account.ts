import type { Subscription } from '@Core/platformData';
import type { PaperTone } from '@Core/preferences';
import { counted } from './common';

export const ACCOUNT = {
  title: 'Account',
  paperTone: 'Paper tone',
  tones: { cream: 'Cream', white: 'White', dark: 'Dark' } satisfies Record<PaperTone, string>,
  routinesHint: 'Entries that fill themselves in',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose unsent work?',
  signOutMessage: (pending: number, drafts: number) =>
    [
      pending > 0 && `${counted(pending, 'change')} not yet synced`,
      drafts > 0 && `${counted(drafts, 'draft')} not yet saved`,
    ]
      .filter(Boolean)
      .join(' and ')
      .concat(' will be lost, because signing out removes your diary from this device.'),
  signOutAnyway: 'Sign out anyway',
  signOutUnsure: 'Anything that has not synced will be lost.',
  requestDeletion: 'Request data deletion',
  deletionTitle: 'Delete all your data?',
  deletionMessage:
    'Your diary, routines, goals, pulses and reflections will be erased from the server and from ' +
    'this device, and every device will be signed out. This cannot be undone. Your email ' +
    'address and subscription stay, to record your request and let you start again.',
  deleting: 'Waiting for the server',
  deleted: 'Your data has been deleted',
  confirmDeletion: 'Delete my data',
} as const;

export const SUBSCRIPTION = {
  heading: 'Subscription',
  statuses: {
    active: 'Active',
    trialing: 'Trial',
    past_due: 'Past due',
    cancelled: 'Cancelled',
    none: 'Not subscribed',
  } satisfies Record<Subscription['status'], string>,
  renews: (date: string) => `Renews ${date}.`,
  paymentDue: (date: string, isAhead: boolean) => `Payment ${isAhead ? 'is' : 'was'} due ${date}.`,
  managedOnWeb: 'Managed on the web.',
  subscribe: 'To start a plan, subscribe on the web. Your diary works without one.',
  signInToLoad: 'Sign in to load your plan',
  notLoaded: 'Connect to load your plan',
  asOf: (moment: string) => `Shown as of ${moment}.`,
} as const;

export const REMINDER = {
  setting: 'Wednesday reminder',
  hint: 'At 12:00, for your pulse check',
  needsPhone: 'Reminders need the phone app',
  blocked: 'Allow notifications in system settings',
  openSettings: 'Open settings',
  failed: 'The reminder could not be set on this phone.',
  channel: 'Wednesday pulse',
  title: 'Time for your mid-week pulse',
  body: 'How are your goals going, and how is your energy?',
} as const;
