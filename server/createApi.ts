import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { createAuth } from './auth/createAuth';
import { oauthRoutes } from './auth/oauthRoutes';
import { requireSession } from './auth/requireSession';
import { sessionRoutes } from './auth/sessionRoutes';
import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import { answerErrors, HttpError } from './http/errors';
import { guardRequests } from './http/guards';
import { serveHealth } from './http/health';
import { parseJsonBodies } from './http/jsonBodies';
import { serveOpenApi } from './http/openApi';
import { webAppRoutes } from './http/webApp';
import { platformRoutes } from './platform/routes';
import type { Services } from './services';
import { signInPageRoutes } from './signInPage/routes';
import { syncRoutes } from './sync/routes';

/** For every route but push, which sets its own. */
const BODY_BYTES = 64 * 1024;

function signedInRoutes(api: Api, services: Services) {
  requireSession(api, services);
  accountRoutes(api, services);
  syncRoutes(api, services);
}

/** The whole backend, ready for requests. The caller owns the socket and the database. */
export async function createApi(dependencies: Dependencies) {
  const services = { ...dependencies, auth: await createAuth(dependencies) };
  const onError = answerErrors(services.log);
  const api: Api = Fastify({
    bodyLimit: BODY_BYTES,
    trustProxy: services.config.trustProxy,
    frameworkErrors: onError,
    routerOptions: { maxParamLength: 1000 },
  }).withTypeProvider();

  parseJsonBodies(api);
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas only describe. Applying them would strip fields that a newer app has stored.
  api.setSerializerCompiler(() => (response) => JSON.stringify(response));
  api.setErrorHandler(onError);
  await guardRequests(api, services);
  await serveOpenApi(api, services.origin);
  serveHealth(api, services);
  api.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route');
  });
  for (const routes of [
    oauthRoutes,
    signInPageRoutes,
    sessionRoutes,
    signedInRoutes,
    platformRoutes,
    webAppRoutes,
  ]) {
    api.register(async (scope: Api) => routes(scope, services));
  }
  await api.ready();
  return { api, services };
}
