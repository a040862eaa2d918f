import { StyleSheet } from 'react-native';
import { TYPE } from '@Constants/Theme';
import { openPhone } from '../native/journey';
import { selfAndAncestors } from '../native/touches';
import { SCREENS, SUNDAY } from './screens';
import { seedWeek, writeEntry } from './steps';

const SMALL_PHONE_LARGE_TEXT = { at: SUNDAY, width: 320, height: 568, fontScale: 2 };

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

/** Nothing is laid out here, so this finds only text that cannot grow or whose box cannot. */
function textThatCannotGrow({ screen }) {
  return screen
    .queryAllByText(/\w/)
    .filter((text) => {
      const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = text.props;
      const needed = styleOf(text).fontSize * Math.min(2, maxFontSizeMultiplier);
      const boxes = [...selfAndAncestors(text)].filter(({ type }) => typeof type === 'string');
      const isTooLow = ({ height, maxHeight }) => height < needed || maxHeight < needed;
      // Day's date sizes itself to the line.
      const isFixed = !allowFontScaling && styleOf(text).lineHeight <= TYPE.title.lineHeight;
      return isFixed || boxes.map(styleOf).some(isTooLow);
    })
    .map(({ props }) => props.children);
}

test('at 200% text on a small phone, an hour is logged and no text is held in', async () => {
  await seedWeek();
  const phone = await openPhone(SMALL_PHONE_LARGE_TEXT);
  await writeEntry(phone, 10, 'Gym', { segment: 'Health' });
  expect(phone.slot(10)).toBe('Gym, Health');

  const cramped = {};
  const look = (name) => {
    const texts = textThatCannotGrow(phone);
    if (texts.length > 0) cramped[name] = texts;
  };
  for (const tab of ['Day', 'Week', 'Wheel', 'Account']) {
    await phone.tap(tab);
    look(tab);
  }
  for (const [name, { taps, shows }] of Object.entries(SCREENS)) {
    for (const control of taps) await phone.tap(control);
    expect(phone).toShow(shows);
    look(name);
    await phone.tap(/^(Close|Back)$/);
  }
  expect(cramped).toEqual({});
});
