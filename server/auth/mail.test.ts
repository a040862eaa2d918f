import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { signInByEmail, signInFlow } from '../../test/signInFlow';
import { startStandIn } from '../../test/standIn';
import { UNUSED_CODE_LIMITS } from './codeRequests';

const inbox = [];
let isDown = false;
const catcher = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) =>
    done(
      isDown || address.startsWith('refused') ? new Error(`No mailbox for ${address}`) : undefined,
    ),
  onData: (stream, _, done) =>
    simpleParser(stream).then((mail) => done(null, `${inbox.push(mail)}`)),
});
const readCode = () => /\d{6}/.exec(inbox.at(-1).text)[0];
let server;

beforeAll(async () => {
  await once(catcher.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${catcher.server.address().port}`;
  server = await startStandIn({ mail: { smtpUrl, from: 'Diary <diary@example.com>' } });
});
beforeEach(() => {
  inbox.length = 0;
  isDown = false;
});
afterAll(async () => {
  await server.close();
  await new Promise((closed) => catcher.close(closed));
});

test('the code arrives by mail and signs the user in', async () => {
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

test.each(['r&d@example.com', 'josé@example.com', 'anna@bücher.example'])(
  'a code reaches %s',
  async (address) => {
    await signInByEmail(server.url, address, readCode, server.fetch);
    expect(inbox).toMatchObject([{ to: { value: [{ address }] } }]);
  },
);

test('an outage uses up no codes, and leaves the delivered one working', async () => {
  const email = 'client@example.com';
  const flow = signInFlow(server.url, server.fetch);
  await flow.open();
  await flow.sendCode(email);
  isDown = true;
  for (let tries = 0; tries <= UNUSED_CODE_LIMITS.address; tries++) {
    expect((await flow.sendCode(email)).status).toBe(503);
  }
  const page = await (await flow.resendCode(email)).text();
  expect(page).toMatch(/We could not send the email.*name="code"/s);
  expect((await flow.enterCode(email, readCode())).status).toBe(303);
});
