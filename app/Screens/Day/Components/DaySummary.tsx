import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { IconButton } from '@Components/IconButton';
import { shieldTap } from '@Components/TapShield';
import { DAY } from '@Constants/Wording/day';
import { hoursToCatchUp } from '@Core/daySummary';
import { useDay, useDayStore } from '@Hooks/useDay';
import { useTheme } from '@Hooks/useTheme';
import { tickClock, useClockStore } from '@Stores/clockStore';
import { revealHour } from '@Stores/gridStore';
import { useTapSlot } from '../hooks/useTapSlot';
import { HEADER_TEXT, useStyles } from '../styles';
import { SegmentBar, SegmentLegend } from './SegmentBar';

function CatchUp() {
  const tapSlot = useTapSlot();
  const { today, hour } = useClockStore();
  const hours = useDay(
    useShallow(({ date, days }) => {
      const slots = date === today && days[date]?.slots;
      return slots ? hoursToCatchUp(slots, hour) : [];
    }),
  );
  const [first] = hours;
  if (first === undefined) return null;
  return (
    <Button
      kind="link"
      label={DAY.toCatchUp(hours.length)}
      maxTextScale={HEADER_TEXT.maxFontSizeMultiplier}
      style={{ flexShrink: 1 }}
      onPress={(event) => {
        shieldTap(event);
        tapSlot(first);
      }}
    />
  );
}

function TodayButton() {
  const styles = useStyles();
  const palette = useTheme();
  const days = useDayStore();
  const today = useClockStore((clock) => clock.today);
  const isOnToday = useDay(({ date }) => date === today);

  // On today itself there is nowhere to go but the current hour.
  const onPress = () =>
    isOnToday ? revealHour(tickClock().hour) : void days.show(tickClock().today);
  return isOnToday ? (
    <IconButton
      icon="locate-outline"
      label={DAY.today}
      colour={palette.muted}
      onPress={onPress}
      style={styles.nowButton}
    />
  ) : (
    <Chip icon="locate-outline" label={DAY.today} onPress={onPress} />
  );
}

export function DaySummary() {
  const styles = useStyles();
  const [showsLegend, setShowsLegend] = useState(false);
  return (
    <>
      <View style={styles.summary}>
        <SegmentBar expanded={showsLegend} onPress={() => setShowsLegend(!showsLegend)} />
        <CatchUp />
        <TodayButton />
      </View>
      {showsLegend && <SegmentLegend />}
    </>
  );
}
