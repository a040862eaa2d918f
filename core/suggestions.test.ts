import { shiftDate } from './calendar';
import { narrowPhrases, rankPhrases } from './suggestions';
import { foldText } from './text';

const NOW = { date: '2027-01-06', hour: 9, slot: 'A' };

function use(text, daysAgo, hour = 9, more = {}) {
  const date = shiftDate(NOW.date, -daysAgo);
  const updatedAt = `${date}T12:00:00.000Z`;
  return {
    text,
    phrase: foldText(text),
    date,
    hour,
    slot: 'A',
    segmentId: null,
    updatedAt,
    ...more,
  };
}
const ranking = (uses) => rankPhrases(uses, NOW).map(({ text }) => text);
const narrowed = (texts, typed) =>
  narrowPhrases(
    texts.map((text) => use(text, 1)),
    typed,
    5,
  ).map(({ text }) => text);

test('what is usual at this hour beats what is frequent at others', () => {
  const evenings = [1, 2, 3, 4, 5].map((daysAgo) => use('Television', daysAgo, 20));
  expect(ranking([...evenings, use('Gym', 2)])).toEqual(['Gym', 'Television']);
});

test('a habit beats a one-off, until it has lapsed', () => {
  const habit = (from) => [0, 1, 2, 3].map((more) => use('Gym', from + more));
  expect(ranking([use('Dentist', 1), ...habit(2)])).toEqual(['Gym', 'Dentist']);
  expect(ranking([use('Dentist', 1), ...habit(40)])).toEqual(['Dentist', 'Gym']);
});

test('spellings are one phrase, shown as it was last saved', () => {
  const uses = [use('cafe', 3, 9, { segmentId: 'fun' }), use('Café', 1, 15, { segmentId: 'love' })];
  expect(rankPhrases(uses, NOW)).toMatchObject([{ text: 'Café', segmentId: 'love' }]);
});

test('typing matches the start of the phrase, then of a later word', () => {
  const texts = ['Lunch with Em', 'Problem', 'Emails', 'Calls/email'];
  expect(narrowed(texts, ' ÉM')).toEqual(['Emails', 'Lunch with Em', 'Calls/email']);
  expect(narrowed(texts, 'with  e')).toEqual(['Lunch with Em']);
});

test('a script without spaces matches anywhere', () => {
  expect(narrowed(['朝の会議', '散歩'], '会議')).toEqual(['朝の会議']);
});
