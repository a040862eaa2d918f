import { View } from 'react-native';
import { useOpenedSlot, type EditorPart } from '../hooks/useEditorValues';
import { PINNED_TEXT_SCALE, useStyles } from '../styles';
import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/day';
import { entryBefore, slotAt } from '@Core/day';
import { FIRST_HOUR, LAST_HOUR, otherSlot, SLOTS } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useTheme } from '@Hooks/useTheme';
import { useClockStore } from '@Stores/clockStore';
import { dayLabel, hourLabel } from '@Utils/dateLabels';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

export function EditorHeader({ session }: EditorPart) {
  const styles = useStyles();
  const palette = useTheme();
  const today = useClockStore((clock) => clock.today);
  const { address } = useOpenedSlot(session);
  const { date, hour, slot } = address;
  const beside = { hour, slot: otherSlot(slot) };
  const before = useDay(({ days }) => entryBefore(days[date]?.slots ?? {}, address)?.text);
  const besideText = useDay(({ days }) => slotAt(days[date]?.slots, beside).entry?.text);

  return (
    <View {...KEEPS_FOCUS}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-up"
          label={EDITOR.earlier}
          disabled={hour === FIRST_HOUR}
          onPress={() => session.goTo({ hour: hour - 1, slot })}
        />
        <AppText
          variant="heading"
          role="heading"
          aria-live="polite"
          style={styles.hours}
          {...ONE_LINE}
        >
          {hourLabel(hour)}–{hourLabel(hour + 1)}
        </AppText>
        <IconButton
          icon="chevron-down"
          label={EDITOR.later}
          disabled={hour === LAST_HOUR}
          onPress={() => session.goTo({ hour: hour + 1, slot })}
        />
        <View role="radiogroup" aria-label={EDITOR.slots} style={styles.slotSwitch}>
          {SLOTS.map((side) => (
            <Touchable
              key={side}
              role="radio"
              aria-label={EDITOR.slot(side)}
              aria-checked={side === slot}
              onPress={() => side !== slot && session.goTo(beside)}
              style={[styles.slotChoice, side === slot && styles.slotChosen]}
            >
              <AppText colour={side === slot ? palette.onAccent : palette.ink} {...ONE_LINE}>
                {side}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
      <AppText variant="caption" ink="muted" {...ONE_LINE}>
        {dayLabel(date, today)}
        {before !== undefined && ` · ${EDITOR.hourWas(hourLabel(hour - 1), before)}`}
      </AppText>
      {besideText !== undefined && (
        <AppText variant="caption" ink="muted" {...ONE_LINE}>
          {EDITOR.otherSlot(beside.slot, besideText)}
        </AppText>
      )}
    </View>
  );
}
