import { useNavigation } from '@react-navigation/native';
import { Caption } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { PlatformPage, SubscribeNote } from '@Components/PlatformPage';
import { PrivacyLink } from '@Components/PrivacyLink';
import { ButtonRow } from '@Components/SettingRow';
import { ACCOUNT } from '@Constants/Wording/account';
import { ROUTINES } from '@Constants/Wording/routines';
import type { Preferences } from '@Core/preferences';
import { useDiary } from '@Hooks/useAccount';
import { useTheme } from '@Hooks/useTheme';
import { changeSettings } from '@Services/settings/settings';
import { showWriteFailure } from '@Utils/toasts';
import { LeavingRows } from './Components/LeavingRows';
import { ReminderRow } from './Components/ReminderRow';
import { SubscriptionCard } from './Components/SubscriptionCard';
import { TonePicker } from './Components/TonePicker';

export function Account() {
  const navigation = useNavigation();
  const diary = useDiary();
  const palette = useTheme();
  const change = (settings: Partial<Preferences>) =>
    void changeSettings(diary, settings).catch(showWriteFailure);

  return (
    <PlatformPage title={ACCOUNT.title}>
      <SubscriptionCard />
      <SubscribeNote />
      <Caption>{ACCOUNT.paperTone}</Caption>
      <TonePicker onPick={(paperTone) => change({ paperTone })} />
      <ButtonRow
        icon="repeat"
        title={ROUTINES.title}
        hint={ACCOUNT.routinesHint}
        onPress={() => navigation.navigate('Routines')}
      >
        <Icon name="chevron-forward" colour={palette.muted} />
      </ButtonRow>
      <ReminderRow onChange={(pulseReminder) => change({ pulseReminder })} />
      <LeavingRows />
      <PrivacyLink />
    </PlatformPage>
  );
}
