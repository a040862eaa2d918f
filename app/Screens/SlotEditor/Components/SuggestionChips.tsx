import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Dot } from '@Components/Dot';
import { Icon } from '@Components/Icon';
import { shieldTap } from '@Components/TapShield';
import { CHIPS } from '@Constants/Wording/chips';
import type { Ending, Suggestion } from '@Core/chips/chipsFor';
import type { EditorEvent, Offer, Words } from '@Core/editor/types';
import type { SlotPosition } from '@Core/slots';
import { useEditor } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';
import { hourLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

/** In points at the usual text size. A run or a pair may take the whole row of a small phone. */
const WIDEST = { phrase: 190, habit: 288 };

/** A pair reads as the grid does, slot A first. */
const inGridOrder = (offer: Offer, { slot }: SlotPosition): [Words, Words?] =>
  offer.beside && slot === 'B' ? [offer.beside, offer] : [offer, offer.beside];

const untilOf = ({ hours }: Ending, { hour }: SlotPosition) =>
  hours ? CHIPS.until(hourLabel(hour + hours)) : '';

function nameOf(offer: Offer, at: SlotPosition): string {
  const [first, second] = inGridOrder(offer, at);
  const parts = [first.text, second && `${CHIPS.and} ${second.text}`, untilOf(offer, at)];
  return CHIPS.name(parts.filter(Boolean).join(' '));
}

function useTake() {
  const send = useEditor();
  return (event: Extract<EditorEvent, { type: 'takeOffer' | 'takeRun' }>) => {
    shieldTap();
    send({ ...event, now: new Date() });
  };
}

/** Words that are never cut short. */
function Whole({ text }: { text: string }) {
  return (
    <AppText variant="caption" style={useStyles().chipEnd}>
      {text}
    </AppText>
  );
}

function Companion({ text, segmentId }: Words) {
  const colour = useSegment(segmentId)?.colour;
  return (
    <>
      {colour && <Dot colour={colour} />}
      <AppText variant="caption" numberOfLines={1} style={useStyles().chipWords}>
        {text}
      </AppText>
    </>
  );
}

interface SuggestionChipProps {
  chip: Suggestion;
  at: SlotPosition;
  hasEndings?: boolean;
}

export const SuggestionChip = memo(function SuggestionChip(props: SuggestionChipProps) {
  const { chip, at, hasEndings } = props;
  const { fontScale } = useWindowDimensions();
  const take = useTake();
  const [first, second] = inGridOrder(chip, at);
  const colour = useSegment(first.segmentId)?.colour;
  const onPress = () => take({ type: 'takeOffer', offer: chip });
  if (chip.isDitto) {
    const label = CHIPS.sameAs(hourLabel(at.hour - 1));
    return (
      <Chip label={label} icon="copy-outline" accessibilityHint={chip.text} onPress={onPress} />
    );
  }

  const until = untilOf(chip, at);
  return (
    <Chip
      label={first.text}
      aria-label={nameOf(chip, at)}
      accessibilityHint={chip.taskId ? CHIPS.linksTask : undefined}
      colour={colour}
      joinsNext={hasEndings}
      style={{ maxWidth: fontScale * (second || until ? WIDEST.habit : WIDEST.phrase) }}
      onPress={onPress}
    >
      {chip.taskId && <Icon name="link-outline" size={14} />}
      {second && <Whole text={CHIPS.and} />}
      {second && <Companion {...second} />}
      {until !== '' && <Whole text={until} />}
    </Chip>
  );
}, isEqual);

interface EndingChipProps {
  ending: Ending;
  /** The chip that it ends. Without one, it ends the text in the field. */
  of?: Suggestion;
  at: SlotPosition;
  /** The ending before it in the row. */
  after?: Ending;
  isLast: boolean;
}

/** Reads on from the chip before, to which it is joined: "Work", "until 12:00", "13:00". */
export const EndingChip = memo(function EndingChip(props: EndingChipProps) {
  const { ending, of, at, after, isLast } = props;
  const { beside, hours = 1 } = ending;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const take = useTake();
  const offer = of && { ...of, ...ending };
  const until = untilOf(ending, at);
  // Joined to a pair, a run would read as a run of that pair.
  const isApart = Boolean(after?.beside);
  const isJoined = Boolean(of ?? after) && !isApart;
  return (
    <>
      {isApart && (
        <AppText variant="small" ink="muted">
          {CHIPS.or}
        </AppText>
      )}
      <Chip
        label={beside ? CHIPS.and : after && isJoined ? hourLabel(at.hour + hours) : until}
        aria-label={offer ? nameOf(offer, at) : CHIPS.save(until)}
        joinsPrevious={isJoined}
        joinsNext={!isLast && !beside}
        style={[isJoined && styles.joinedChip, beside && { maxWidth: fontScale * WIDEST.habit }]}
        onPress={() => take(offer ? { type: 'takeOffer', offer } : { type: 'takeRun', hours })}
      >
        {beside && <Companion {...beside} />}
        {beside && until !== '' && <Whole text={until} />}
      </Chip>
    </>
  );
}, isEqual);
