import { useFlashListContext } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { isEmptyHour } from '@Core/day';
import { useDay } from '@Hooks/useDay';
import { useClockStore } from '@Stores/clockStore';
import { hourLabel } from '@Utils/dateLabels';
import type { TapSlot } from '../hooks/useTapSlot';
import { MOST_LABEL_SCALE, widthOfA, type Columns } from '../slotWidths';
import { useStyles } from '../styles';
import { SlotCell } from './SlotCell';

interface HourRowProps {
  hour: number;
  columns: Columns;
  onPress: TapSlot;
}

const HourLabel = memo(function HourLabel(props: HourRowProps & { isNow: boolean }) {
  const { hour, columns, isNow, onPress } = props;
  const label = hourLabel(hour);
  return (
    <Touchable
      aria-label={isNow ? `${DAY.logHour(label)}, ${DAY.currentHour}` : DAY.logHour(label)}
      onPress={() => onPress(hour)}
      style={[useStyles().hourLabel, { width: columns.label }]}
    >
      <AppText
        variant="caption"
        ink={isNow ? 'accentText' : 'muted'}
        maxFontSizeMultiplier={MOST_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

export const HourRow = memo(function HourRow({ hour, columns, onPress }: HourRowProps) {
  const styles = useStyles();
  const dateIfNow = useClockStore((clock) => (clock.hour === hour ? clock.today : null));
  const { isNow, isEmpty, width } = useDay(
    useShallow(({ date, days }) => ({
      isNow: date === dateIfNow,
      isEmpty: isEmptyHour(days[date]?.slots ?? {}, hour),
      width: widthOfA(days[date]?.slots, hour, columns),
    })),
  );

  // New widths mean that a long text has come or gone. Untold, the list would move the rows below
  // a frame late.
  const list = useFlashListContext();
  const measuredAt = useRef(width);
  useLayoutEffect(() => {
    if (measuredAt.current !== width) list?.layout();
    measuredAt.current = width;
  }, [list, width]);

  return (
    <View style={[styles.row, isNow && styles.now]}>
      {isNow && <View style={styles.nowMark} />}
      <HourLabel hour={hour} columns={columns} isNow={isNow} onPress={onPress} />
      <SlotCell hour={hour} slot="A" width={width} onPress={onPress} />
      <View style={[styles.slotGap, isEmpty && styles.divider]} />
      <SlotCell hour={hour} slot="B" onPress={onPress} />
    </View>
  );
});
