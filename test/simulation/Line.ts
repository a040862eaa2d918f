import { flushPromises } from '../phone/ManualClock';
import type { StandIn } from '../standIn';
import { asReleased } from './releasedPushes';

const refusal = (status: number) => ({ status, body: { error: 'refused', message: `${status}` } });

/** What can come back in place of the server's answer. */
export const FAULTS = {
  unauthorized: refusal(401),
  tooLarge: refusal(413),
  rateLimited: refusal(429),
  broken: refusal(503),
  loginPage: { status: 200, body: undefined },
};

/** One phone's network. A request moves only when a step moves it, so a run can be repeated. */
export class Line {
  offline = false;
  /** The earlier release whose form its pushes take, if any. */
  release?: string;
  private inFlight = [];
  /** Every push sent, any of which the network may deliver again, however late. */
  private pushes = [];

  constructor(private readonly server: StandIn) {}

  get isIdle() {
    return this.inFlight.length === 0;
  }

  fetch = (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      if (this.offline) return reject(new TypeError('Network request failed'));
      const path = url.slice(this.server.url.length);
      const token = headers.Authorization?.replace('Bearer ', '') ?? '';
      const sent = body && JSON.parse(body);
      if (this.release && path === '/sync/push') {
        sent.items = sent.items.map((item) => asReleased(this.release, item));
      }
      const send = () => this.server.call(token, method, path, sent);
      const flight = { send, resolve, reject };
      this.inFlight.push(flight);
      if (path === '/sync/push') this.pushes.push(send);
      signal.addEventListener('abort', () => {
        this.inFlight = this.inFlight.filter((other) => other !== flight);
      });
    });

  /** Takes the oldest request to the server, or else its answer back to the phone. */
  async move() {
    const [flight] = this.inFlight;
    if (flight?.answer) await this.answer(flight.answer);
    else if (flight) flight.answer = await flight.send();
  }

  async answer({ status, body }) {
    const text = async () => (body ? JSON.stringify(body) : '<html>');
    this.inFlight.shift()?.resolve({ ok: status < 300, status, headers: new Headers(), text });
    await flushPromises();
  }

  /** Loses the requests in flight, or their answers if the server has had them. */
  async cut() {
    for (const { reject } of this.inFlight.splice(0)) reject(new TypeError('Connection lost'));
    await flushPromises();
  }

  async repeatPush(pick: number) {
    await this.pushes[pick % this.pushes.length]?.();
  }

  /** No request outlives the server process that a restore replaces. */
  forgetPushes() {
    this.pushes = [];
  }

  async drain() {
    for (await flushPromises(); !this.isIdle;) await this.move();
  }
}
