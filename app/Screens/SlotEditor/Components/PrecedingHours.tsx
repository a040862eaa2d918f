import { memo, useState } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { SheetGrip } from '@Components/Sheet';
import { Touchable } from '@Components/Touchable';
import { TARGET } from '@Constants/Theme';
import { DAY } from '@Constants/Wording/day';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt } from '@Core/day';
import { HOURS, SLOTS, type SlotPosition } from '@Core/slots';
import { useEditor } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { inkOn } from '@Utils/colours';
import { hourLabel, slotLabel } from '@Utils/dateLabels';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { useStyles } from '../styles';
import { Later } from './Later';

const MOST_ROWS = 2;

function EarlierSlot(position: SlotPosition) {
  const styles = useStyles();
  const palette = useTheme();
  const send = useEditor();
  const { oneLine } = useSizes();
  const date = useSheet(({ at }) => at.date);
  const entry = useSheet((_, slots) => slotAt(slots, position).entry);
  const fill = useSegment(entry?.segmentId)?.colour ?? palette.uncoloured;
  return (
    <Touchable
      aria-label={EDITOR.goTo(slotLabel(position), entry?.text ?? DAY.empty)}
      style={styles.earlierSlot}
      onPress={() => send({ type: 'open', at: { date, ...position } })}
    >
      <View style={[styles.earlierEntry, entry ? { backgroundColor: fill } : styles.vacant]}>
        {entry && (
          <AppText variant="caption" colour={inkOn(fill)} {...oneLine}>
            {entry.text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const EarlierHour = memo(function EarlierHour({ hour }: { hour: number }) {
  const styles = useStyles();
  return (
    <View style={styles.earlierHour}>
      <Caption style={styles.figures} {...useSizes().oneLine}>
        {hourLabel(hour)}
      </Caption>
      {SLOTS.map((slot) => (
        <EarlierSlot key={slot} hour={hour} slot={slot} />
      ))}
    </View>
  );
});

/** The hours before the selected ones. They give way first, a whole row at a time. */
export function PrecedingHours() {
  const styles = useStyles();
  const [room, setRoom] = useState(MOST_ROWS);
  const first = useSheet(({ edit }) => edit.span.hour);
  const hours = HOURS.filter((hour) => hour < first).slice(-MOST_ROWS);
  return (
    <SheetGrip
      style={[styles.preceding, { height: hours.length * TARGET }]}
      onLayout={({ nativeEvent: { layout } }) => setRoom(Math.floor((layout.height + 1) / TARGET))}
    >
      <Later>
        {hours.map((hour) => first - hour <= room && <EarlierHour key={hour} hour={hour} />)}
      </Later>
    </SheetGrip>
  );
}
