import { newWordsIn, withoutOldWords } from './newWords';

test.each([
  ['Gym', '', 'Gym'],
  ['Swim', 'Gym', 'Swim'],
  ['Dinner with Bob', 'Lunch with Ann', 'Dinner with Bob'],
  ['Therapy, then a walk', 'Therapy', 'then a walk'],
  ['Early call to the clinic again', 'Call to the clinic', 'Early again'],
  [
    'Told Ann about it and went for a long walk',
    'Told Ann everything over two cups of tea',
    'about it and went for a long walk',
  ],
  ['Call the clinic', 'Call to the clinic', ''],
  ['Thera', 'Therapy', ''],
  ['THERAPY!', 'Therapy', ''],
  ['看医生，然后散步', '看医生', '然后散步'],
])('"%s" typed over "%s" adds "%s"', (text, old, added) => {
  expect(withoutOldWords(text, old)).toBe(added);
});

/** The new words in the last of a field's values, when the first is the old one. */
function newAfter(...values) {
  const typings = values.slice(1).map((text, at) => ({ text, typedOver: values[at], typedAt: at }));
  return newWordsIn(typings).get(values.at(-1))?.words;
}

test('old words stay old through any number of keystrokes', () => {
  expect(newAfter('Gym', 'Gym a', 'Gym at', 'Gym at 9')).toBe('at 9');
  expect(newAfter('Therapy', 'Therapy \u200b')).toBeUndefined();
  expect(newAfter('Therapy', 'Therap', 'Therapy')).toBeUndefined();
});

test('words typed again from the start are new', () => {
  expect(newAfter('Gym', 'G', 'Gy', 'Gym')).toBe('Gym');
});
