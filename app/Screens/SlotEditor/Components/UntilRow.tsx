import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { TARGET } from '@Constants/Theme';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt } from '@Core/day';
import { HOURS } from '@Core/slots';
import { blockAt, endOf } from '@Core/spans';
import { useEditor } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import { useTheme } from '@Hooks/useTheme';
import { hourLabel } from '@Utils/dateLabels';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { useStyles } from '../styles';

const BlockSwitch = memo(function BlockSwitch() {
  const styles = useStyles();
  const palette = useTheme();
  const send = useEditor();
  const { oneLine } = useSizes();
  const hours = useSheet(({ at, edit }, slots) => (edit.block ?? blockAt(slots, at)).hours);
  const isOn = useSheet(({ edit }) => edit.block !== null);
  if (hours < 2) return null;
  const ink = isOn ? palette.onAccent : palette.accentText;
  return (
    <Touchable
      role="switch"
      aria-label={EDITOR.wholeBlock(hours)}
      aria-checked={isOn}
      onPress={() => send({ type: 'toggleBlock' })}
    >
      <View style={[styles.choice, styles.blockSwitch, isOn && styles.chosen]}>
        <Icon name={isOn ? 'checkbox' : 'square-outline'} size={16} colour={ink} />
        <AppText variant="caption" colour={ink} {...oneLine}>
          {EDITOR.wholeBlock(hours)}
        </AppText>
      </View>
    </Touchable>
  );
});

/** One time at which the selection can end. Its mark says that the hour up to then is taken. */
const End = memo(function End({ hour }: { hour: number }) {
  const styles = useStyles();
  const palette = useTheme();
  const send = useEditor();
  const { oneLine } = useSizes();
  const afterEnd = useSheet(({ edit }) => Math.sign(hour - endOf(edit.span)));
  const entry = useSheet(({ at }, slots) => slotAt(slots, { ...at, hour: hour - 1 }).entry);
  const backgroundColor = useSegment(entry?.segmentId)?.colour ?? palette.neutral;
  return (
    <Touchable
      role="radio"
      aria-label={EDITOR.untilHour(hourLabel(hour))}
      aria-checked={afterEnd === 0}
      accessibilityHint={entry?.text}
      onPress={() => send({ type: 'selectUntil', hour })}
    >
      <View style={[styles.choice, afterEnd < 0 && styles.passed, afterEnd === 0 && styles.chosen]}>
        <AppText colour={afterEnd === 0 ? palette.onAccent : palette.ink} {...oneLine}>
          {hourLabel(hour).slice(0, 2)}
        </AppText>
      </View>
      {entry && afterEnd > 0 && <View style={[styles.taken, { backgroundColor }]} />}
    </Touchable>
  );
});

export function UntilRow() {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ left: 0, width: Infinity });
  const { hour: first, hours } = useSheet(({ edit }) => edit.span);
  const restart = useSheet(({ id, edit }) => `${id} ${edit.block?.hours}`);

  // A tap on an end never scrolls, so that the row stays under the finger.
  function showEnd() {
    const left = Math.max(0, hours * TARGET - view.current.width);
    if (left !== view.current.left) scroller.current?.scrollTo({ x: left, animated: false });
  }
  const showEndNow = useEffectEvent(showEnd);
  useEffect(() => showEndNow(), [restart]);

  return (
    <View style={styles.row}>
      <BlockSwitch />
      <AppText
        aria-hidden
        variant="caption"
        ink="muted"
        style={styles.until}
        {...useSizes().oneLine}
      >
        {EDITOR.until}
      </AppText>
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        style={styles.ends}
        onScroll={({ nativeEvent }) => void (view.current.left = nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => {
          view.current.width = nativeEvent.layout.width;
          showEnd();
        }}
      >
        <View role="radiogroup" aria-label={EDITOR.ends} style={styles.row}>
          {HOURS.map((hour) => hour >= first && <End key={hour} hour={hour + 1} />)}
        </View>
      </ScrollView>
    </View>
  );
}
