import { once } from 'node:events';
import { createServer } from 'node:http';
import { startGoogleMock } from '../../test/googleMock';
import { signInFlow } from '../../test/signInFlow';
import { startStandIn } from '../../test/standIn';

test('while Google hangs the server starts and email works, and Google works once it is back', async () => {
  const google = await startGoogleMock();
  let isBack = false;
  const discovery = createServer((_, response) => {
    if (isBack) response.writeHead(302, { location: google.settings.discoveryUrl }).end();
  });
  await once(discovery.listen(0, '127.0.0.1'), 'listening');
  const discoveryUrl = `http://127.0.0.1:${discovery.address().port}`;
  const server = await startStandIn({ google: { ...google.settings, discoveryUrl } });

  async function chooseGoogle() {
    const flow = signInFlow(server.url, server.fetch);
    const follow = (response) => flow.get(response.headers.get('location'));
    return follow(await follow(await flow.open({ method: 'google' })));
  }

  try {
    const asked = once(discovery, 'request');
    const waiting = chooseGoogle();
    await asked;
    const { accessToken } = await server.signIn('client@example.com');
    expect((await server.call(accessToken, 'GET', '/sync/pull')).status).toBe(200);
    discovery.closeAllConnections();
    expect(await (await waiting).text()).toContain('Google sign-in did not work');

    isBack = true;
    expect((await chooseGoogle()).headers.get('location')).toContain('/authorize?');
  } finally {
    discovery.closeAllConnections();
    discovery.close();
    await Promise.all([server.close(), google.close()]);
  }
});
