import { shiftDate } from '@Core/calendar';
import { changeSlots } from '@Services/entries/changeSlots';
import { RECENT_USES } from '@Services/entries/phraseUses';
import { openNodeDiary } from '../../test/nodeDiary';
import { useClockStore } from './clockStore';
import { DayStore } from './dayStore';
import { PhraseStore } from './phraseStore';

const TODAY = '2027-01-06';

const write = (hour, text, segmentId, date = TODAY) => ({
  address: { date, hour, slot: 'A' },
  entry: { content: text && { text, segmentId, taskId: null, fromRoutineId: null }, replaces: [] },
});

async function open(history = []) {
  useClockStore.setState({ today: TODAY, hour: 13 });
  let seconds = 0;
  const diary = await openNodeDiary({ now: () => new Date(2027, 0, 6, 13, 0, seconds++) });
  await changeSlots(diary, history);
  const days = new DayStore(diary);
  const phrases = new PhraseStore(diary, days);
  const readsDone = () => diary.read(() => new Promise((resolve) => setTimeout(resolve)));
  await days.opened;
  await readsDone();
  return { diary, days, phrases, readsDone };
}

test('a phrase is recalled with its last colour, even before the disk has it', async () => {
  const { days, phrases, readsDone } = await open([
    write(7, 'Bạn', 'friends'),
    write(8, 'Bán', 'career'),
  ]);
  expect(['BẠN ', 'bán', 'ban'].map((text) => phrases.recall(text))).toEqual([
    'friends',
    'career',
    null,
  ]);

  const stored = days.change([write(6, 'Bạn', 'fun')]);
  expect(phrases.recall('Bạn')).toBe('fun');
  await stored.then(readsDone);
  expect(phrases.recall('Bạn')).toBe('fun');

  await days.change([write(6, null)]).then(readsDone);
  expect(phrases.recall('Bạn')).toBe('friends');
});

test('old phrases are fetched as they are typed, and typing on reads nothing more', async () => {
  const filler = Array.from({ length: RECENT_USES }, (_, index) =>
    write(5 + (index % 15), 'Work', 'career', shiftDate(TODAY, -1 - Math.floor(index / 15))),
  );
  const old = [write(9, 'Bạn', 'friends', '2020-01-01'), write(9, 'Bán', 'money', '2020-01-02')];
  const { diary, phrases, readsDone } = await open([...old, ...filler]);
  phrases.recall('B');
  await readsDone();

  const read = jest.spyOn(diary, 'read');
  expect(['Bạn', 'Bán'].map((text) => phrases.recall(text))).toEqual(['friends', 'money']);
  expect(read).not.toHaveBeenCalled();
});
