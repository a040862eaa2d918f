import { memo } from 'react';
import { PixelRatio, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE, TYPE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { DAY } from '@Constants/Wording/day';
import { slotAt, type SlotState } from '@Core/day';
import { slotKey, type Slot } from '@Core/slots';
import { useDay } from '@Hooks/useDay';
import { useSegment } from '@Hooks/useSegment';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { fillStyle } from '@Utils/cachedStyles';
import { inkOn, withAlpha } from '@Utils/colours';
import { slotLabel } from '@Utils/dateLabels';

export type PressSlot = (event: GestureResponderEvent, hour: number, slot?: Slot) => void;

interface SlotCellProps {
  hour: number;
  slot: Slot;
  onPress: PressSlot;
}

interface Mark {
  icon: IconName;
  /** Left out where the slot's name already says it. */
  says?: string;
}

function marksOf({ entry, draft, otherTexts, rejected }: SlotState, taskDone?: boolean): Mark[] {
  const marks: (Mark | false)[] = [
    rejected && { icon: 'alert-circle', says: DAY.rejected },
    otherTexts.length > 0 && { icon: 'git-compare-outline', says: COMMON.alsoWritten },
    draft ? { icon: 'create-outline' } : Boolean(entry?.fromRoutineId) && { icon: 'repeat' },
    taskDone === true && { icon: 'checkmark-circle', says: DAY.taskDone },
    taskDone === false && { icon: 'ellipse-outline', says: DAY.taskToDo },
  ];
  return marks.filter((mark) => mark !== false);
}

export const SlotCell = memo(function SlotCell({ hour, slot, onPress }: SlotCellProps) {
  const styles = useStyles();
  const palette = useTheme();
  const key = slotKey({ hour, slot });
  const state = useDay(({ date, days }) => slotAt(days[date]?.slots, { hour, slot }));
  const { entry, draft } = state;
  const shown = draft?.values ?? entry;
  const segment = useSegment(shown?.segmentId);
  const taskDone = useDay(
    ({ date, days }) => days[date]?.tasks.find(({ id }) => id === shown?.taskId)?.done,
  );
  const part = useGridStore(({ held, over }) => {
    if (!held) return undefined;
    if (held.from && slotKey(held.from) === key) return 'lifted';
    return over === key ? 'target' : shown ? undefined : 'open';
  });

  const solid = segment?.colour ?? palette.field;
  const fill = draft ? withAlpha(solid, 0.2) : entry ? solid : undefined;
  const ink = entry && !draft && segment ? inkOn(solid) : palette.ink;
  const marks = marksOf(state, taskDone);
  const hint = marks.flatMap(({ says }) => says ?? []).join('. ') || undefined;
  const kind = draft ? DAY.draft : entry?.fromRoutineId && DAY.routine;
  const name = [slotLabel({ hour, slot }), shown?.text.trim() ?? DAY.empty, segment?.name, kind];

  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      accessibilityHint={hint}
      aria-describedby={hint && `marks-${key}`}
      onPress={(event) => onPress(event, hour, slot)}
      style={[styles.cell, fillStyle(fill), draft && styles.draft, part && styles[part]]}
    >
      {shown && (
        <AppText variant="caption" colour={ink} numberOfLines={2} style={styles.text}>
          {shown.text}
        </AppText>
      )}
      {marks.length > 0 && (
        <View id={`marks-${key}`} role="img" aria-hidden aria-label={hint} style={styles.marks}>
          {marks.map(({ icon }) => (
            <Icon key={icon} name={icon} size={16} colour={ink} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  // Always as tall as two lines, so that no entry and no change of day moves the rows.
  cell: {
    flex: 1,
    minHeight: 2 * TYPE.caption.lineHeight * Math.max(1, PixelRatio.getFontScale()) + 11,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.card - 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  text: { flex: 1 },
  marks: { maxHeight: 32, flexWrap: 'wrap' },
  draft: { borderStyle: 'dashed', borderColor: palette.muted },
  open: { borderColor: withAlpha(palette.accentText, 0.35) },
  lifted: { borderStyle: 'dashed', borderColor: palette.ink },
  target: {
    borderColor: palette.accentText,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: palette.accentText,
  },
}));
