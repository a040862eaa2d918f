import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID Connect provider on loopback that plays Google. */
export async function startGoogleMock() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);

  let claims = {};
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));

  return {
    settings: {
      clientId: 'diary',
      clientSecret: 'secret',
      discoveryUrl: `${url}/.well-known/openid-configuration`,
    },
    signInAs(email: string, verified = true) {
      claims = { sub: `google:${email}`, email, email_verified: verified, name: 'Google Client' };
    },
    cancelNext() {
      server.service.once('beforeAuthorizeRedirect', ({ url: back }) => {
        back.searchParams.delete('code');
        back.searchParams.set('error', 'access_denied');
      });
    },
    close: () => server.stop(),
  };
}
