import { randomUUID } from 'node:crypto';
import { shiftDate } from '@Core/calendar';
import { entryId } from '@Core/ids';
import { textsOnScreen } from '@Core/merge';
import { editRecord } from '@Services/database/edits';
import { getRecord, listLive } from '@Services/database/records';
import { badgeStateOf } from '@Services/sync/syncStatus';
import { ManualClock, flushPromises } from '../phone/ManualClock';
import { TestPhone } from '../phone/TestPhone';
import { pullRecords, seedRecords } from '../serverRecords';
import { startStandIn } from '../standIn';

const TODAY = '2027-01-06';

/** The address of the nth entry of a diary that is filled backwards from yesterday. */
export const pastSlot = (n: number) => ({
  date: shiftDate(TODAY, -1 - Math.floor(n / 36)),
  hour: 5 + (n % 18),
  slot: n % 36 < 18 ? 'A' : 'B',
});

/** A phone with a user's shortcuts. A slot is an hour of today, or a full address. */
class Phone extends TestPhone {
  /** The path and body of every request that left the phone. */
  requests = [];
  private meddler = (_path, pass, _body) => pass();

  fetch = async (url, init) => {
    const [path, body] = [new URL(url).pathname, init.body && JSON.parse(init.body)];
    this.requests.push({ path, body });
    return this.meddler(path, () => this.server.fetch(url, init), body);
  };

  /** Answers a path in the server's place, `times` times. `pass` sends the request on. */
  intercept(path: string, answer, times = 1) {
    const next = this.meddler;
    this.meddler = (asked, pass, body) =>
      asked === path && times-- > 0 ? answer(pass, body) : next(asked, pass, body);
  }

  sent(path: string) {
    return this.requests.filter((request) => request.path === path).map(({ body }) => body);
  }

  get badge() {
    const state = badgeStateOf(this.status);
    return state === 'pending' ? `${this.status.pending} pending` : state;
  }

  entry(at) {
    return this.diary.read((reader) => getRecord(reader, 'DiaryEntry', this.fieldsAt(at).id));
  }

  /** Types over what the slot shows, unless `replaces` says otherwise. Empty text clears. */
  async save(at, text: string, replaces?: string[]) {
    const seen = replaces ?? textsOnScreen('DiaryEntry', await this.entry(at));
    const fields = { ...this.fieldsAt(at), text, deleted: text === '' };
    await this.diary.write((writer) => editRecord(writer, 'DiaryEntry', fields, seen));
    await this.engine.report();
  }

  async texts() {
    return textsOf(await this.diary.read((reader) => listLive(reader, 'DiaryEntry')));
  }

  private fieldsAt(at) {
    const address = typeof at === 'number' ? { date: TODAY, hour: at, slot: 'A' } : at;
    return { ...address, id: entryId(this.diary.userId, address), userId: this.diary.userId };
  }
}

const textsOf = (entries) => entries.flatMap((entry) => textsOnScreen('DiaryEntry', entry)).sort();

export const refusal = (status: number, headers = {}) =>
  Response.json({ error: 'refused', message: `Refused with ${status}` }, { status, headers });

export const loseAnswer = async (pass) => {
  await pass();
  throw new TypeError('Network request failed');
};

/** Gives each test in the file a new account and clock on one shared server. */
export function accountPerTest() {
  const account = {
    server: undefined,
    clock: undefined,
    email: '',
    phone: (email = account.email) => new Phone(account.server, account.clock).signIn(email),
    serverTexts: async (email = account.email) =>
      textsOf(await pullRecords(account.server, email, 'DiaryEntry')),
    seedEntries: (count: number) =>
      seedRecords(
        account.server,
        account.email,
        Array.from({ length: count }, (_, n) => ({
          entity: 'DiaryEntry',
          ...pastSlot(n),
          text: `Old ${n}`,
        })),
      ),
  };
  beforeAll(async () => {
    account.server = await startStandIn({ now: () => account.clock?.now() ?? new Date() });
  });
  beforeEach(() => {
    account.server.setMode('online');
    account.clock = new ManualClock();
    account.email = `${randomUUID()}@example.com`;
  });
  afterAll(() => account.server.close());
  return account;
}

/** Lets time pass, and lets each sync that the phone starts by itself run to its end. */
export function wait(phone: TestPhone, ms: number) {
  return phone.clock.advance(ms, async () => {
    do await flushPromises();
    while (phone.status.running);
  });
}

export async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}
