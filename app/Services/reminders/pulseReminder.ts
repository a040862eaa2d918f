import { calendarDateOf, mondayOf, noonOf, shiftDate } from '@Core/calendar';
import { oneAtATime } from '@Utils/oneAtATime';
import type { NoticePermission, Notifier } from './Notifier';

const WEEKS_AHEAD = 12;

/** The coming Wednesdays at 12:00. A weekly repeat would drift an hour with daylight saving. */
export function comingWednesdays(now: Date): Date[] {
  const wednesday = shiftDate(mondayOf(calendarDateOf(now)), 2);
  return Array.from({ length: WEEKS_AHEAD + 1 }, (_, week) =>
    noonOf(shiftDate(wednesday, 7 * week)),
  )
    .filter((noon) => noon > now)
    .slice(0, WEEKS_AHEAD);
}

/**
 * Makes the function that brings the phone's reminders in line with the setting. Calls run in
 * order, so the last one stands. Permission is asked for when the setting comes on.
 */
export function pulseReminder(notifier: Notifier, now: () => Date) {
  let wasOn = false;
  const inTurn = oneAtATime();

  async function apply(on: boolean): Promise<NoticePermission> {
    const cameOn = on && !wasOn;
    wasOn = on;
    if (cameOn) await notifier.askPermission();
    const permission = await notifier.permission();
    await notifier.schedule(on && permission === 'allowed' ? comingWednesdays(now()) : []);
    return permission;
  }

  return (on: boolean) => inTurn(() => apply(on));
}
