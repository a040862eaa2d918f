import { existsSync } from 'node:fs';
import compress from '@fastify/compress';
import serveFiles from '@fastify/static';
import { OAUTH_CLIENT } from '@Core/oauthClient';
import type { Services } from '../services';
import type { Api } from './api';

const HASHED_NAME = /^[^?]*[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build, if there is one. */
export async function webAppRoutes(api: Api, { webDir }: Services) {
  if (!existsSync(webDir)) return;
  await api.register(compress, { customTypes: /^(font\/ttf|application\/wasm)/ });
  await api.register(serveFiles, {
    root: webDir,
    cacheControl: false,
    // npm gives every packed file one date, so a new release could pass for the cached one.
    etag: false,
    lastModified: false,
  });
  api.addHook('onSend', async (request, reply) => {
    if (reply.statusCode === 200 && HASHED_NAME.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    } else {
      reply.header('cache-control', 'no-cache');
    }
  });
  api.get(OAUTH_CLIENT.webRedirectPath, (_, reply) => reply.sendFile('index.html'));
}
