import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { COMMON } from '@Constants/Wording/common';
import { DAY } from '@Constants/Wording/day';
import type { Slot } from '@Core/slots';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { inkOn, withAlpha } from '@Utils/colours';
import { slotLabel } from '@Utils/dateLabels';
import { useSlotHighlight } from '../hooks/useSlotHighlight';
import type { TapSlot } from '../hooks/useTapSlot';
import type { SlotLook } from '../slotLook';
import { MARK_SIZE } from '../slotWidths';
import { useStyles } from '../styles';
import { SlotHint } from './SlotHint';

interface SlotCellProps extends SlotLook {
  hour: number;
  slot: Slot;
  /** Without one, the cell takes the rest of its row. */
  width?: number;
  mayHint: boolean;
  onPress: TapSlot;
}

interface Mark {
  icon: IconName;
  /** Left out where the slot's name already says it. */
  says?: string;
  isHidden?: boolean;
}

function marksOf(look: SlotLook, isFirstInView: boolean): Mark[] {
  const isHidden = look.isMarkedAbove && !isFirstInView;
  const marks: (Mark | false)[] = [
    look.isRejected && { icon: 'alert-circle', says: DAY.rejected },
    look.isInConflict && { icon: 'git-compare-outline', says: COMMON.otherVersion },
    look.isRoutine && { icon: 'repeat', isHidden },
    look.isTaskDone === true && { icon: 'checkmark-circle', says: DAY.taskDone, isHidden },
    look.isTaskDone === false && { icon: 'link', says: DAY.taskToDo, isHidden },
  ];
  return marks.filter((mark) => mark !== false);
}

/** Whether the hours of this slot's block above it have all scrolled off. */
function useIsFirstInView(hour: number, { joinsAbove, joinsBelow }: SlotLook): boolean {
  return useGridStore(
    ({ topHour }) => joinsAbove && (topHour === hour || (topHour === hour + 1 && !joinsBelow)),
  );
}

export const SlotCell = memo(function SlotCell(props: SlotCellProps) {
  const { hour, slot, width, mayHint, onPress, ...look } = props;
  const styles = useStyles();
  const palette = useTheme();
  const segment = useSegment(look.segmentId);
  const isFilled = look.text !== undefined;
  const highlight = useSlotHighlight({ hour, slot }, isFilled);
  const isFirstInView = useIsFirstInView(hour, look);

  const solid = segment?.colour ?? palette.uncoloured;
  const isFaint = highlight === 'lifted';
  const ink = isFilled && segment && !isFaint ? inkOn(solid) : palette.ink;
  const marks = marksOf(look, isFirstInView);
  const marksId = `marks-${hour}${slot}`;
  const hint = marks.flatMap(({ says }) => says ?? []).join('. ') || undefined;
  const kind = look.isRoutine && DAY.routine;
  const name = [slotLabel({ hour, slot }), look.text ?? DAY.empty, segment?.name, kind];

  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      accessibilityHint={hint}
      aria-describedby={hint && marksId}
      onPress={() => onPress(hour, slot)}
      style={[
        styles.cell,
        width === undefined ? styles.fills : { width, flexShrink: 1 },
        isFilled && { backgroundColor: isFaint ? withAlpha(solid, 0.25) : solid },
        look.joinsAbove && styles.joinsAbove,
        look.joinsBelow && styles.joinsBelow,
        highlight === 'open' && styles.open,
        highlight === 'outlined' && styles.outlined,
      ]}
    >
      {mayHint && <SlotHint slot={slot} />}
      {/* The block's text again. It takes no height, so no row moves while scrolling. */}
      {isFirstInView && (
        <View style={styles.reminder}>
          <AppText variant="caption" colour={ink} numberOfLines={1} style={styles.reminderText}>
            {look.text}
          </AppText>
        </View>
      )}
      {isFilled && !look.joinsAbove && (
        <AppText variant="caption" colour={ink} style={styles.fills}>
          {look.text}
        </AppText>
      )}
      {marks.length > 0 && (
        <View id={marksId} role="img" aria-hidden aria-label={hint} style={styles.marks}>
          {marks.map(
            ({ icon, isHidden }) =>
              !isHidden && <Icon key={icon} name={icon} size={MARK_SIZE} colour={ink} />,
          )}
        </View>
      )}
    </Touchable>
  );
});
