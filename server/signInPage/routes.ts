import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import { aboutResponseSchema } from '@Core/wire';
import { emailSchema, readableEmail } from '../accounts/accounts';
import { admitCodeRequest, cancelCodeRequest } from '../auth/codeRequests';
import { SIGN_IN_PATH } from '../auth/createAuth';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { isLiveFlow, sendSignInCode, signInWithCode, startGoogleSignIn } from './signInSteps';
import { FONT_PATH } from './styles';
import { SCRIPT, SCRIPT_PATH } from './submitOnce';
import { codePage, emailPage, expiredPage, STEP_PATHS, type PageState } from './views';
import { LIBRARY_PROBLEMS, PROBLEMS } from './wording';

const FONT_FILE = '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';

const field = z.catch(z.string(), '');
const fields = z.object({
  flow: field,
  email: field,
  code: field,
  error: field,
  method: field,
  resend: field,
});
const queryRoute = { schema: { querystring: fields } };
const formRoute = { schema: { body: fields } };

const show = (reply: FastifyReply, status: number, page: string) =>
  reply.code(status).type('text/html; charset=utf-8').send(page);

/** The hosted sign-in page: plain forms, rendered here. */
export async function signInPageRoutes(api: Api, services: Services) {
  const { config, origin, installDir } = services;
  await api.register(formBody);

  // Google answers to one address, so its cookie must be set there and not on a loopback alias.
  const googleUrl = (flow: string) =>
    `${origin}${STEP_PATHS.google}?${new URLSearchParams({ flow })}`;
  const state = (flow: string, email: string, problem?: string): PageState => ({
    flow,
    email,
    problem,
    googleUrl: config.google && googleUrl(flow),
    openSignUp: config.openSignUp,
    privacyPolicyUrl: config.privacyPolicyUrl,
  });

  api.get(
    '/about',
    {
      schema: { summary: "The operator's privacy policy", response: { 200: aboutResponseSchema } },
    },
    async () => ({ privacyPolicyUrl: config.privacyPolicyUrl ?? null }),
  );

  api.get(SIGN_IN_PATH, queryRoute, async (request, reply) => {
    const { email, error, method } = request.query;
    const flow = request.query.flow || new URL(request.url, origin).search.slice(1);
    if (!(await isLiveFlow(services, flow))) return show(reply, 400, expiredPage());
    if (method === 'google') return reply.redirect(googleUrl(flow));
    const notice = error && (LIBRARY_PROBLEMS.get(error) ?? PROBLEMS.googleFailed);
    return show(reply, 200, emailPage({ ...state(flow, email), notice }));
  });

  api.get(STEP_PATHS.google, queryRoute, async ({ query: { flow } }, reply) => {
    if (!(await isLiveFlow(services, flow))) return show(reply, 400, expiredPage());
    const google = config.google && (await startGoogleSignIn(services, flow));
    if (google?.url) return reply.header('set-cookie', google.cookies).redirect(google.url);
    const notice = google ? PROBLEMS.googleFailed : PROBLEMS.googleNotSetUp;
    return show(reply, 200, emailPage({ ...state(flow, ''), notice }));
  });

  api.post(STEP_PATHS.sendCode, formRoute, async ({ body, ip }, reply) => {
    const { flow } = body;
    if (!(await isLiveFlow(services, flow))) return show(reply, 400, expiredPage());
    // After a failed resend the user stays where the earlier code can be typed.
    const askAgain = (status: number, problem: string) =>
      body.resend
        ? show(reply, status, codePage({ ...state(flow, body.email), notice: problem }))
        : show(reply, status, emailPage(state(flow, body.email, problem)));

    const email = emailSchema.safeParse(body.email).data;
    if (!email) return askAgain(200, PROBLEMS.badAddress);
    const admission = await admitCodeRequest(services, email, ip);
    if ('waitSeconds' in admission) {
      reply.header('retry-after', admission.waitSeconds);
      return askAgain(429, PROBLEMS.tooManyCodes(admission.waitSeconds));
    }
    if (!(await sendSignInCode(services, email))) {
      await cancelCodeRequest(services, admission.id);
      return askAgain(503, PROBLEMS.mailFailed);
    }
    // A page of its own, so that reloading it on return from the mail app sends no second code.
    return reply.redirect(`${STEP_PATHS.enterCode}?${new URLSearchParams({ flow, email })}`, 303);
  });

  api.get(STEP_PATHS.enterCode, queryRoute, async ({ query }, reply) => {
    const email = emailSchema.safeParse(query.email).data;
    if (!email || !(await isLiveFlow(services, query.flow))) return show(reply, 400, expiredPage());
    return show(reply, 200, codePage(state(query.flow, readableEmail(email))));
  });

  api.post(STEP_PATHS.enterCode, formRoute, async ({ body }, reply) => {
    const email = emailSchema.safeParse(body.email).data;
    if (!email || !(await isLiveFlow(services, body.flow))) return show(reply, 400, expiredPage());
    const askAgain = (problem: string) =>
      show(reply, 200, codePage(state(body.flow, readableEmail(email), problem)));

    const digits = body.code.normalize('NFKC').replace(/\D/g, '');
    if (digits.length !== 6) return askAgain(PROBLEMS.badCode);
    const { url, code } = await signInWithCode(services, body.flow, email, digits);
    if (url) return reply.redirect(url, 303);
    return askAgain(LIBRARY_PROBLEMS.get(code) ?? PROBLEMS.wrongCode);
  });

  api.get(SCRIPT_PATH, (_, reply) => reply.type('text/javascript').send(SCRIPT));
  const font = readFileSync(createRequire(join(installDir, 'package.json')).resolve(FONT_FILE));
  api.get(FONT_PATH, (_, reply) =>
    reply.type('font/ttf').header('cache-control', 'public, max-age=604800').send(font),
  );
}
