import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/**
 * Takes the port before the API is built, because sign-in must know its own address and port 0 is
 * chosen by the system. Requests wait until `serve` is called.
 */
export async function listen(host: string, port: number) {
  let serve!: (handler: RequestListener) => void;
  const handler = new Promise<RequestListener>((resolve) => (serve = resolve));
  const server = createServer(
    // Longer than a proxy's usual minute, so that the proxy closes an idle connection first.
    { keepAliveTimeout: 72_000 },
    (request, response) => void handler.then((handle) => handle(request, response)),
  );
  await once(server.listen(port, host), 'listening');

  /** Gives the requests under way `graceMs` to finish, then frees the port. */
  async function close(graceMs = 0) {
    const sweep = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: (server.address() as AddressInfo).port, serve, close };
}
