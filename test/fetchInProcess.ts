import type { Api } from '../server/http/api';

/** A fetch that hands requests straight to the server. It follows no redirects. */
export function fetchInProcess(api: Api, origin: string): typeof fetch {
  return async (input, init) => {
    const request = new Request(typeof input === 'string' ? new URL(input, origin) : input, init);
    request.signal.throwIfAborted();
    const { pathname, search } = new URL(request.url);
    const response = await api.inject({
      method: request.method as 'GET',
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    const headers = Object.entries(response.headers).flatMap(([name, values]) =>
      [values].flat().map((value): [string, string] => [name, String(value)]),
    );
    const body = response.rawPayload.length > 0 ? new Uint8Array(response.rawPayload) : null;
    return new Response(body, { status: response.statusCode, headers });
  };
}
