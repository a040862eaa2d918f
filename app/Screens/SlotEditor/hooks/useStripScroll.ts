import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { MAX_APP_WIDTH, SPACE } from '@Constants/Theme';
import { FIRST_HOUR, HOURS } from '@Core/slots';
import { HOUR_WIDTH } from '../styles';
import { useVisit } from './useVisit';

const HOURS_BEFORE = 2;
const FULL_WIDTH = HOURS.length * HOUR_WIDTH + 2 * SPACE.l;

/** Keeps the open hour in the strip's view. One that can be tapped is, so no tap scrolls it. */
export function useStripScroll() {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const width = Math.min(useWindowDimensions().width, MAX_APP_WIDTH);
  const hour = useVisit(({ span }) => span.hour);
  const choosingEnd = useVisit((visit) => visit.choosingEnd);
  const opening = useVisit(({ id, firstId }) => (id === firstId ? id : null));

  function reveal() {
    const left = (hour - FIRST_HOUR) * HOUR_WIDTH;
    const edge = left + SPACE.l - offset.current;
    const isInView = edge > SPACE.s - HOUR_WIDTH && edge < width - SPACE.s;
    if (isInView && opening === null && !choosingEnd) return;
    // A span ends later than it starts, so its choices get the whole strip.
    const wanted = choosingEnd ? left : left - HOURS_BEFORE * HOUR_WIDTH;
    offset.current = Math.max(0, Math.min(wanted, FULL_WIDTH - width));
    ref.current?.scrollTo({ x: offset.current, animated: false });
  }
  const revealNow = useEffectEvent(reveal);
  useLayoutEffect(() => revealNow(), [hour, choosingEnd, opening]);

  const props: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.x),
    // A phone cannot scroll to what it has not laid out yet.
    onContentSizeChange: reveal,
  };
  return { ref, ...props };
}
