import { mergeRecord, textsOnScreen } from './merge';
import { packAnswers, unpackAnswers } from './reflectionText';
import { stampEdit, UNTYPED_STAMP } from './stamps';

const at = (second) => new Date(Date.UTC(2027, 0, 6, 9, 0, second)).toISOString();
const entry = (text, updatedAt, more = {}) => ({
  text,
  updatedAt,
  deleted: text === '',
  otherTexts: [],
  ...more,
});
const merge = (stored, incoming, replaces = []) => {
  const { text, otherTexts } = mergeRecord('DiaryEntry', stored, incoming, replaces);
  return [text, otherTexts];
};

test('the newer text wins and the unseen loser is kept, whichever arrives first', () => {
  expect(merge(entry('Gym', at(1)), entry('Run', at(2)))).toEqual(['Run', ['Gym']]);
  expect(merge(entry('Run', at(2)), entry('Gym', at(1)))).toEqual(['Run', ['Gym']]);
});

test('the stored row stays on a tie', () => {
  expect(merge(entry('Gym', at(1)), entry('Run', at(1)))).toEqual(['Gym', ['Run']]);
});

test('text that the user saw replaced is dropped', () => {
  const stored = entry('Gym', at(1), { otherTexts: ['Swim', 'Yoga'] });
  expect(merge(stored, entry('Run', at(2)), ['Gym', 'Swim'])).toEqual(['Run', ['Yoga']]);
});

test('a clear keeps text that it never saw', () => {
  expect(merge(entry('Gym', at(1)), entry('', at(2)))).toEqual(['', ['Gym']]);
});

test('fills and tombstones leave nothing behind', () => {
  expect(merge(entry('Breakfast', UNTYPED_STAMP), entry('Run', at(1)))).toEqual(['Run', []]);
  expect(merge(entry('', at(1)), entry('Breakfast', UNTYPED_STAMP))).toEqual(['', []]);
  expect(merge(entry('', at(1)), entry('Run', at(2)))).toEqual(['Run', []]);
});

test('titles use plain newer-wins', () => {
  const newer = { title: 'New', updatedAt: at(2) };
  expect(mergeRecord('Goal', { title: 'Old', updatedAt: at(1) }, newer, [])).toEqual(newer);
});

test('a losing reflection keeps its three answers as one value', () => {
  const answers = { wentWell: 'Sleep "well"', didnt: '', change: 'Walk\nmore' };
  const loser = { ...answers, updatedAt: at(1), otherTexts: [] };
  const winner = { wentWell: 'Work', didnt: '', change: '', updatedAt: at(2), otherTexts: [] };
  const merged = mergeRecord('Reflection', loser, winner, []);
  expect(merged.otherTexts.map(unpackAnswers)).toEqual([answers]);
  expect(textsOnScreen('Reflection', merged)).toEqual([packAnswers(winner), packAnswers(answers)]);
});

test('an edit outranks its previous version even when the clock is behind', () => {
  expect(stampEdit(new Date(at(5)), at(1))).toBe(at(5));
  expect(stampEdit(new Date(at(1)), at(5))).toBe('2027-01-06T09:00:05.001Z');
  expect(stampEdit(new Date(0))).toBe('1970-01-01T00:00:00.001Z');
});
