import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { addListener } from 'expo-quick-actions';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Touchable } from '@Components/Touchable';
import { listLive } from '@Services/database/records';
import { useClockStore } from '@Stores/clockStore';
import { dayStoreOf } from '@Stores/dayStore';
import { DiaryContext } from '@Stores/diaryStore';
import { openNodeDiary } from '../../test/nodeDiary';
import { AppStack } from './AppStack';

// The real control, behind a spy that counts its renders.
jest.mock('@Components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@Components/Touchable').Touchable),
}));

const ANYWHERE = { includeHiddenElements: true };
const field = () => screen.getByLabelText('Entry');
const settle = (diary) => act(() => diary.read(() => new Promise(setImmediate)));

function gridRenders() {
  const names = Touchable.mock.calls.map(([props]) => props['aria-label'] ?? '');
  Touchable.mockClear();
  return names.filter((name) => /^(\d\d:00 slot|Log \d)/.test(name));
}

function pressReturn() {
  fireEvent(field(), 'submitEditing', { nativeEvent: { text: field().props.value } });
}

async function openDay() {
  const diary = await openNodeDiary();
  useClockStore.setState({ today: '2027-01-06', hour: 13 });
  render(
    <GestureHandlerRootView>
      <DiaryContext value={diary}>
        <AppStack />
      </DiaryContext>
    </GestureHandlerRootView>,
  );
  await settle(diary);
  await screen.findByLabelText('22:00 slot B, empty', {}, { timeout: 30_000 });
  return diary;
}

test('a keystroke repaints no slot, and a save only its own', async () => {
  const diary = await openDay();
  expect(gridRenders().length).toBeGreaterThanOrEqual(18 * 3);
  fireEvent.press(screen.getByLabelText('09:00 slot A, empty'));
  for (const text of ['G', 'Gy', 'Gym']) {
    fireEvent.changeText(field(), text);
    await settle(diary);
  }
  expect(gridRenders()).toEqual([]);

  fireEvent.press(screen.getByLabelText('Save'));
  await settle(diary);
  expect(screen.queryByLabelText('Entry')).toBeNull();
  expect(gridRenders()).toEqual(['09:00 slot A, Gym']);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('keys that reach the native field before it is emptied go to the next hour', async () => {
  const diary = await openDay();
  fireEvent.press(screen.getByLabelText('09:00 slot A, empty'));
  fireEvent.changeText(field(), 'Gym');
  pressReturn();
  for (const reported of ['GymL', 'GymLu', 'Lun', 'Lunch']) fireEvent.changeText(field(), reported);
  pressReturn();
  fireEvent.changeText(field(), 'LunchW');
  expect(field().props.value).toBe('W');
  await settle(diary);

  const entries = await diary.read((reader) => listLive(reader, 'DiaryEntry'));
  expect(entries.map(({ hour, text }) => `${hour} ${text}`)).toEqual(['9 Gym', '10 Lunch']);
  expect(screen.getByLabelText('10:00 slot A, Lunch', ANYWHERE)).toBeTruthy();
});

test('VoiceOver hears which hour Return has moved to', async () => {
  const diary = await openDay();
  fireEvent.press(screen.getByLabelText('09:00 slot A, empty'));
  pressReturn();
  await settle(diary);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('10:00 slot A');
});

test('a tap opens a date that is still being read', async () => {
  const diary = await openDay();
  let finishDownload;
  void diary.read(() => new Promise((resolve) => (finishDownload = resolve)));
  act(() => void dayStoreOf(diary).show('2026-03-02'));
  fireEvent.press(screen.getByLabelText('09:00 slot A, empty'));
  await act(async () => {});
  finishDownload();
  expect(await screen.findByText('09:00–10:00')).toBeTruthy();
});

test('the quick action opens the current hour', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 15, 5), advanceTimers: true });
  await openDay();
  await act(async () => addListener.mock.lastCall[0]({ id: 'log-this-hour' }));
  expect(await screen.findByText('15:00–16:00')).toBeTruthy();
  jest.useRealTimers();
});
