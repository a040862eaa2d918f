import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    setTime(time: string): void;
  }
}

/** A Wednesday afternoon. A time with no zone is read in the page's own. */
export const DEFAULT_TIME = '2027-01-06T13:20';

/** Shifts `Date` alone, so that timers and animations run as usual. It holds across restarts. */
export function startClock(context: BrowserContext, at: string) {
  return context.addInitScript((start) => {
    if (location.protocol !== 'http:') return;
    const KEY = 'test.clockShift';
    const RealDate = Date;
    let shift = 0;
    const setTime = (time: string) => {
      shift = new RealDate(time).getTime() - RealDate.now();
      localStorage.setItem(KEY, String(shift));
    };
    if (localStorage.getItem(KEY) === null) setTime(start);
    else shift = Number(localStorage.getItem(KEY));

    const now = () => RealDate.now() + shift;
    window.Date = new Proxy(RealDate, {
      construct: (target, values, as) =>
        Reflect.construct(target, values.length > 0 ? values : [now()], as),
      get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
    });
    Object.assign(window, { setTime });
  }, at);
}

/** Sets the page's clock, and tells the app that it is in front, so that it looks at once. */
export function moveClock(page: Page, to: string) {
  return page.evaluate((time) => {
    window.setTime(time);
    document.dispatchEvent(new Event('visibilitychange'));
  }, to);
}
