import type { BrowserContext } from '@playwright/test';

// The browser logs these by itself when a test cuts the network or has the server refuse.
const FAILED_REQUEST = /^Failed to load resource: (net::ERR_|.* status of (401|409|429|5\d\d))/;

/** Adds to `faults` each console error, uncaught error and request to another host. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() !== 'error' || FAILED_REQUEST.test(message.text())) return;
    faults.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (event) =>
    faults.push(`Page error: ${event.error().stack || event.error().message}`),
  );
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)/.test(url.protocol) && url.origin !== origin) faults.push(`Request to ${url}`);
  });
}
