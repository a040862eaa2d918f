import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { EDITOR } from '@Constants/Wording/editor';
import { entryBefore, slotAt } from '@Core/day';
import { HOURS, otherSlot } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useClockStore } from '@Stores/clockStore';
import { dayLabel, hourLabel } from '@Utils/dateLabels';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useAddressPart, useOpenedSlot, type EditorPart } from '../hooks/useEditorValues';
import { PINNED_LINE, useStyles } from '../styles';
import { SlotSwitch } from './SlotSwitch';

function HourStep({ session, by }: EditorPart & { by: -1 | 1 }) {
  const isAtEnd = useAddressPart(session, ({ hour }) => !HOURS.includes(hour + by));
  const step = () => {
    const { hour, slot } = session.form.opened.address;
    session.goTo({ hour: hour + by, slot });
  };
  return (
    <IconButton
      icon={by < 0 ? 'chevron-up' : 'chevron-down'}
      label={by < 0 ? EDITOR.earlier : EDITOR.later}
      disabled={isAtEnd}
      onPress={step}
    />
  );
}

function Hours({ session }: EditorPart) {
  const hour = useAddressPart(session, (address) => address.hour);
  return (
    <AppText
      variant="heading"
      role="heading"
      aria-live="polite"
      style={useStyles().hours}
      {...PINNED_LINE}
    >
      {`${hourLabel(hour)}–${hourLabel(hour + 1)}`}
    </AppText>
  );
}

/** The date, and what the hour before and the other slot hold. */
function Surroundings({ session }: EditorPart) {
  const today = useClockStore((clock) => clock.today);
  const { address } = useOpenedSlot(session);
  const { date, hour, slot } = address;
  const beside = { hour, slot: otherSlot(slot) };
  const before = useDay(({ days }) => entryBefore(days[date]?.slots ?? {}, address)?.text);
  const besideText = useDay(({ days }) => slotAt(days[date]?.slots, beside).entry?.text);

  return (
    <>
      <AppText variant="caption" ink="muted" {...PINNED_LINE}>
        {dayLabel(date, today)}
        {before !== undefined && ` · ${EDITOR.hourWas(hourLabel(hour - 1), before)}`}
      </AppText>
      {besideText !== undefined && (
        <AppText variant="caption" ink="muted" {...PINNED_LINE}>
          {EDITOR.otherSlot(beside.slot, besideText)}
        </AppText>
      )}
    </>
  );
}

export function EditorHeader({ session }: EditorPart) {
  return (
    <View {...KEEPS_FOCUS}>
      <View style={useStyles().header}>
        <HourStep session={session} by={-1} />
        <Hours session={session} />
        <HourStep session={session} by={1} />
        <SlotSwitch session={session} />
      </View>
      <Surroundings session={session} />
    </View>
  );
}
