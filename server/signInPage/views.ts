import escape from 'escape-html';
import { CODE_MINUTES, SIGN_IN_PATH } from '../auth/createAuth';
import { STYLES } from './styles';
import { SCRIPT_PATH } from './submitOnce';

export const STEP_PATHS = {
  sendCode: `${SIGN_IN_PATH}/email`,
  enterCode: `${SIGN_IN_PATH}/code`,
  google: `${SIGN_IN_PATH}/google`,
};

export interface PageState {
  flow: string;
  email: string;
  openSignUp: boolean;
  googleUrl?: string;
  privacyPolicyUrl?: string;
  /** What is wrong with the field. */
  problem?: string;
  /** What went wrong elsewhere: at Google, or with the mail. */
  notice?: string;
}

const MARK = `<svg viewBox="-25 -25 150 150" aria-hidden="true">
  <path d="M6 18h0M6 50h0M6 82h0" stroke="#FAF4E6" stroke-width="12" stroke-linecap="round"/>
  <rect x="20" y="5" width="46" height="26" rx="8" fill="#7FD1A0"/>
  <rect x="72" y="5" width="28" height="26" rx="8" fill="#F2CF66"/>
  <rect x="20" y="37" width="80" height="26" rx="8" fill="#FAF4E6"/>
  <rect x="20" y="69" width="28" height="26" rx="8" fill="#FFA98A"/>
  <rect x="56" y="71" width="42" height="22" rx="6" fill="none" stroke="#FAF4E6" stroke-width="4"/>
</svg>`;

const page = (title: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Hourly Diary</title>
<style>${STYLES}</style>
<script src="${SCRIPT_PATH}"></script>
<main>
  <header>${MARK}Hourly Diary</header>
  <h1>${title}</h1>
  ${content}
</main>
</html>`;

const hidden = (name: string, value: string) =>
  `<input type="hidden" name="${name}" value="${escape(value)}">`;

const field = (label: string, attributes: string, problem?: string) => {
  const name = label.toLowerCase();
  const invalid = problem ? 'aria-invalid="true" aria-describedby="problem"' : '';
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" ${attributes} ${invalid} required autofocus>
    ${problem ? `<p id="problem" class="problem" role="alert">${escape(problem)}</p>` : ''}`;
};

const noticeOf = ({ notice }: PageState) =>
  notice ? `<p class="notice" role="alert">${escape(notice)}</p>` : '';

const privacyLinkOf = ({ privacyPolicyUrl: url }: PageState) =>
  url
    ? `<a class="policy" href="${escape(url)}" target="_blank" rel="noreferrer">Privacy policy</a>`
    : '';

// Browsers rewrite some international domains in a `type="email"` field: straße.de to strasse.de.
const EMAIL_INPUT =
  'inputmode="email" autocomplete="email" autocapitalize="none" autocorrect="off" spellcheck="false"';

export function emailPage(state: PageState): string {
  const { flow, email, googleUrl, problem } = state;
  return page(
    'Open your diary',
    `<p>Use the address of your coaching account. We will send it a 6-digit code.</p>
    ${noticeOf(state)}
    <form method="post" action="${STEP_PATHS.sendCode}" novalidate>
      ${hidden('flow', flow)}
      ${field('Email', `${EMAIL_INPUT} value="${escape(email)}"`, problem)}
      <button class="main">Send code</button>
    </form>
    ${googleUrl ? `<a href="${escape(googleUrl)}">Continue with Google</a>` : ''}
    ${privacyLinkOf(state)}`,
  );
}

export function codePage(state: PageState): string {
  const { flow, email, openSignUp, problem } = state;
  const address = `<strong>${escape(email)}</strong>`;
  const sent = openSignUp
    ? `We sent 6 digits to ${address}.`
    : `If ${address} has a coaching account, we sent it 6 digits.`;
  const known = hidden('flow', flow) + hidden('email', email);
  const back = `${SIGN_IN_PATH}?${new URLSearchParams({ flow, email })}`;
  return page(
    'Check your inbox',
    `<p>${sent} They work for ${CODE_MINUTES} minutes.</p>
    ${noticeOf(state)}
    <form method="post" action="${STEP_PATHS.enterCode}" novalidate>
      ${known}
      ${field('Code', 'inputmode="numeric" autocomplete="one-time-code"', problem)}
      <button class="main">Sign in</button>
    </form>
    <form method="post" action="${STEP_PATHS.sendCode}">
      ${known}${hidden('resend', 'yes')}
      <button>Send a new one</button>
    </form>
    <a href="${escape(back)}">Use another address</a>
    ${privacyLinkOf(state)}`,
  );
}

export function expiredPage(): string {
  return page(
    'Start again from the app',
    '<p role="alert">This sign-in link is not valid, or has expired. Close this window and try again.</p>',
  );
}
