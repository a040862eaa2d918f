import { useFlashListContext } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { DAY } from '@Constants/Wording/day';
import { nearestRow } from '@Core/slots';
import { useDerivedFromDay } from '@Hooks/useDay';
import { useClockStore } from '@Stores/clockStore';
import { hourLabel } from '@Utils/dateLabels';
import type { TapSlot } from '../hooks/useTapSlot';
import { lookOf, type SlotLook } from '../slotLook';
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

interface RowProps extends HourRowProps {
  isNow: boolean;
  /** The grid opens at this row, so a new diary's hints go in it. */
  isNearestNow: boolean;
  width: number;
  a: SlotLook;
  b: SlotLook;
}

const Row = memo(function Row(props: RowProps) {
  const { hour, columns, isNow, isNearestNow, width, a, b, onPress } = props;
  const styles = useStyles();
  const isEmpty = a.text === undefined && b.text === undefined;
  const cell = { hour, onPress, mayHint: isEmpty && isNearestNow };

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
      <SlotCell slot="A" width={width} {...cell} {...a} />
      <View style={[styles.slotGap, isEmpty && styles.divider]} />
      <SlotCell slot="B" {...cell} {...b} />
    </View>
  );
});

/** Works out what an hour shows, and repaints its row only if that differs. */
export const HourRow = memo(function HourRow(props: HourRowProps) {
  const { hour, columns } = props;
  const dateIfNow = useClockStore((clock) => (clock.hour === hour ? clock.today : null));
  const isNearestNow = useClockStore((clock) => nearestRow(clock.hour) === hour);
  const shown = useDerivedFromDay(({ date, days }) => ({
    isNow: date === dateIfNow,
    width: widthOfA(days[date]?.slots, hour, columns),
    a: lookOf(days[date], { hour, slot: 'A' }),
    b: lookOf(days[date], { hour, slot: 'B' }),
  }));
  return <Row {...props} {...shown} isNearestNow={isNearestNow} />;
});
