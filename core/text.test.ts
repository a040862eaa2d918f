import * as z from 'zod/mini';
import { asTyped } from './fields';
import { goalSchema } from './records';
import { foldText, isBlank, phraseOf, tidyText } from './text';

test.each([
  '',
  ' \n\u00a0',
  '\u200b',
  ' \u200d\u2060 \ufeff',
  '\u3164',
  '\u2800',
  '\u00ad\u202e\0',
])('%j is blank', (text) => expect([isBlank(text), tidyText(text)]).toEqual([true, '']));

test.each(['.', '\u200bGym', '👨‍👩‍👧', 'می\u200cروم'])('%j is kept as typed', (text) => {
  expect(tidyText(` ${text} `)).toBe(text);
});

test.each([
  ['  Café   CRÈME ', 'cafe\u0301 crème'],
  ['STRASSE', 'straße'],
  ['Ｇｙｍ', '\u200egym\u200b'],
  ['İş', 'iş'],
  ['❤️', '❤'],
  ['Mum’s', "mum's"],
  ['Mum´s', 'Mum`s'],
  ['„Faust“ and «Nana»', '"Faust" and "Nana"'],
  ['9–5 — again', '9-5 -- again'],
])('%s and %s are one phrase', (one, other) => expect(phraseOf(one)).toBe(phraseOf(other)));

test.each([
  ['Bạn', 'Bán'],
  ['año', 'ano'],
  ['мой', 'мои'],
  ['ΟΔΌΣ', 'οδος'],
  ['Michał', 'michal'],
  ['Løb', 'lob'],
  ['Đi chợ', 'di cho'],
  ['Œuf', 'oeuf'],
  ['قَهْوَة', 'قهوة'],
  ['أحمـــد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
])('%s and %s are two phrases that match the same typing', (one, other) => {
  expect(phraseOf(one)).not.toBe(phraseOf(other));
  expect(foldText(one)).toBe(foldText(other));
});

test.each([
  ['がく', 'かく'],
  ['काम', 'कम'],
  ['ข้าว', 'ขาว'],
])('%s and %s are different words', (one, other) => {
  expect(foldText(one)).not.toBe(foldText(other));
});

test('a form reads invisible text as empty, and a stored record keeps it', () => {
  const stored = z.pick(goalSchema, { title: true, target: true });
  const form = asTyped(stored);
  expect(form.safeParse({ title: '\u200b' }).error.issues).toMatchObject([
    { path: ['title'], message: 'Give it a title' },
  ]);
  expect(form.parse({ title: 'Run', target: '\u200b' })).toEqual({ title: 'Run', target: '' });
  expect(stored.parse({ title: '\u200b' }).title).toBe('\u200b');
});
