import { openNodeDiary } from '../../../test/nodeDiary';
import { listRecords } from '../database/records';
import { changeSettings, readSettings } from './settings';

test('a new account is on cream, with no reminder', async () => {
  const diary = await openNodeDiary();
  expect(await diary.read(readSettings)).toEqual({ paperTone: 'cream', pulseReminder: false });
});

test('two changes made at once both land in the one record', async () => {
  const diary = await openNodeDiary();
  await Promise.all([
    changeSettings(diary, { paperTone: 'dark' }),
    changeSettings(diary, { pulseReminder: true }),
  ]);
  expect(await diary.read((reader) => listRecords(reader, 'Settings'))).toMatchObject([
    { paperTone: 'dark', pulseReminder: true },
  ]);
});
