import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Dependencies } from '../dependencies';
import { CODE_MINUTES } from './createAuth';

const TIMEOUT_MS = 10_000;

/** Sends codes by mail. With no mail server, which only loopback allows, it prints them. */
export function codeSender({ mail }: Config): Dependencies['sendCode'] {
  if (!mail) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (email, code) => {
    await transport.sendMail({
      from: mail.from,
      to: { name: '', address: email },
      subject: `${code} is your Hourly Diary sign-in code`,
      text:
        `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.\n',
    });
  };
}
