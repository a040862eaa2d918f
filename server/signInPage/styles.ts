import { SIGN_IN_PATH } from '../auth/createAuth';

export const FONT_PATH = `${SIGN_IN_PATH}/space-grotesk.ttf`;

/** The app's cream tone. */
export const STYLES = `
@font-face { font-family: 'Space Grotesk'; src: url('${FONT_PATH}'); font-weight: 500; font-display: swap }
:root {
  --page: #FAF4E6; --field: #EFE7D3; --ink: #303334; --muted: #63605A;
  --accent: #405DF0; --accent-text: #3450DC; --problem: #B3261E;
}
* { box-sizing: border-box; margin: 0; font: inherit }
body { background: var(--page); color: var(--ink); font: 500 1rem/1.45 'Space Grotesk', sans-serif }
main { max-width: 26rem; margin: 0 auto; padding: 2.5rem 1.25rem; overflow-wrap: anywhere }
header { display: flex; align-items: center; gap: .625rem; margin-bottom: 2.25rem; font-size: 1.125rem }
svg { width: 2.5rem; border-radius: 10px; background: var(--accent) }
h1 { font-size: 1.5rem; margin-bottom: .375rem }
p { color: var(--muted) }
strong { color: var(--ink) }
label { display: block; margin: 1.5rem 0 .375rem; font-size: .875rem }
input {
  width: 100%; min-height: 3.375rem; padding: 0 1rem; font-size: 1.125rem; color: inherit;
  background: var(--field); border: 1px solid var(--muted); border-radius: 15px; caret-color: var(--accent);
}
input[aria-invalid] { border-color: var(--problem) }
#code { letter-spacing: .35em; font-size: 1.5rem }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
input:focus-visible { outline-offset: -1px }
button, a {
  display: grid; place-items: center; width: 100%; min-height: 3rem; padding: .5rem 1rem; cursor: pointer;
  border: 0; border-radius: 10px; background: none; color: var(--accent-text); text-decoration: none;
}
button:active, a:active { opacity: .7 }
.main { min-height: 3.25rem; margin: 1.25rem 0 .75rem; background: var(--accent); color: #FFF; font-size: 1.125rem }
.policy { margin-top: 1rem; color: var(--muted); font-size: .875rem; text-decoration: underline }
.problem { margin-top: .5rem; color: var(--problem); font-size: .875rem }
.notice { margin-top: 1.25rem; padding: .875rem 1rem; border-radius: 15px; background: var(--field); color: var(--ink) }
`;
