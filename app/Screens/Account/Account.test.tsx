import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, RefreshControl } from 'react-native';
import { deviceTone } from '@Services/settings/deviceTone';
import { changeSettings } from '@Services/settings/settings';
import { AccountContext, refreshPlatformData, useAccountStore } from '@Stores/accountStore';
import { DiaryContext } from '@Stores/diaryStore';
import { followSettings } from '@Stores/settingsStore';
import { openNodeDiary } from '../../../test/nodeDiary';
import { system } from '../../../test/notifeeModule';
import { Account } from './Account';

// These two ship only as ES modules, which this Jest project cannot load.
jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('uuid', () => ({ parse: jest.fn(), v5: () => '05dc2b0a-6c7a-55c2-a33a-c4e53f7fc3d5' }));
jest.mock('@Stores/accountStore', () => ({
  AccountContext: jest.requireActual('react').createContext(null),
  useAccountStore: jest.requireActual('zustand').create(() => ({ stage: 'opening' })),
  refreshPlatformData: jest.fn(async () => undefined),
}));

const BLOCKED = 'Allow notifications in system settings';
let stopFollowing;

async function openAccount(settings = {}) {
  const diary = await openNodeDiary();
  await changeSettings(diary, settings);
  const account = { diary, profile: { email: 'client@example.com', displayName: '' } };
  useAccountStore.setState({ stage: 'open', account });
  render(
    <AccountContext value={account}>
      <DiaryContext value={diary}>
        <Account />
      </DiaryContext>
    </AccountContext>,
  );
  await act(async () => void (stopFollowing = followSettings()));
}

const turnReminder = (on) => fireEvent(screen.getByRole('switch'), 'valueChange', on);
const expectScheduled = (count) => waitFor(() => expect(system.triggers).toHaveLength(count));

function leaveAndReturn() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => ['background', 'active'].forEach(listener));
}

beforeEach(() => Object.assign(system, { authorizationStatus: 1, triggers: [] }));
afterEach(() => stopFollowing());

test('the switch schedules Wednesdays at 12:00, and cancels them', async () => {
  await openAccount();
  turnReminder(true);
  await expectScheduled(12);
  for (const { timestamp } of system.triggers) {
    expect(new Date(timestamp).toString()).toMatch(/^Wed .* 12:00:00 /);
  }
  expect(screen.queryByText(BLOCKED)).toBeNull();
  turnReminder(false);
  await expectScheduled(0);
});

test('denied, it points to the system settings, and starts once they allow it', async () => {
  system.authorizationStatus = 0;
  await openAccount();
  turnReminder(true);
  await screen.findByText(BLOCKED);
  expect(system.triggers).toEqual([]);
  fireEvent.press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  system.authorizationStatus = 1;
  await leaveAndReturn();
  await expectScheduled(12);
  await waitFor(() => expect(screen.queryByText(BLOCKED)).toBeNull());
});

test('a launch follows the stored settings, and sign-out clears them from the device', async () => {
  await openAccount({ paperTone: 'dark', pulseReminder: true });
  await expectScheduled(12);
  expect(deviceTone.read()).toBe('dark');

  await act(async () => useAccountStore.setState({ stage: 'signedOut' }));
  await expectScheduled(0);
  expect(deviceTone.read()).toBeNull();
});

test('a pull refreshes the platform’s data', async () => {
  await openAccount();
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(refreshPlatformData).toHaveBeenCalledTimes(1);
});
