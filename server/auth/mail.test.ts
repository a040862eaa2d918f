import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { signInByEmail, signInFlow } from '../../test/signInFlow';
import { startStandIn } from '../../test/standIn';

const inbox = [];
const catcher = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('refused') ? new Error(`No mailbox for ${address}`) : undefined),
  onData: (stream, _, done) =>
    simpleParser(stream).then((mail) => done(null, `${inbox.push(mail)}`)),
});
let server;

beforeAll(async () => {
  await once(catcher.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${catcher.server.address().port}`;
  server = await startStandIn({ mail: { smtpUrl, from: 'Diary <diary@example.com>' } });
});
afterAll(async () => {
  await server.close();
  await new Promise((closed) => catcher.close(closed));
});

test('the code arrives by mail and signs the user in', async () => {
  const readCode = () => /\d{6}/.exec(inbox[0].text)[0];
  await signInByEmail(server.url, "o'client+diary@example.com", readCode, server.fetch);
  expect(inbox).toMatchObject([
    {
      from: { value: [{ address: 'diary@example.com' }] },
      to: { value: [{ address: "o'client+diary@example.com" }] },
      subject: `${readCode()} is your Hourly Diary sign-in code`,
    },
  ]);
});

test('a mail that cannot be sent is shown, and logged without the address', async () => {
  const flow = signInFlow(server.url, server.fetch);
  await flow.open();
  const response = await flow.sendCode('refused@example.com');
  expect(response.status).toBe(503);
  expect(await response.text()).toContain('We could not send the email');
  expect(server.logs).toEqual([expect.stringContaining('No mailbox for <address>')]);
});
