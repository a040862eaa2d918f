import { SIGN_IN_PATH } from '../auth/createAuth';

export const SCRIPT_PATH = `${SIGN_IN_PATH}/submit-once.js`;

/** A second tap would send a code that the first has spent, and show its failure. */
export const SCRIPT = `
let lastSubmit = -Infinity;
addEventListener('submit', (event) => {
  if (event.timeStamp - lastSubmit < 5000) event.preventDefault();
  else lastSubmit = event.timeStamp;
});
addEventListener('pageshow', () => (lastSubmit = -Infinity));
`;
