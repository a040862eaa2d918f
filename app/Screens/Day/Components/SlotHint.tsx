import { View } from 'react-native';
import { Caption } from '@Components/AppText';
import { DAY } from '@Constants/Wording/day';
import type { Slot } from '@Core/slots';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { isDiaryEmpty } from '@Services/entries/overview';
import { useStyles } from '../styles';

/** Says what an empty slot is for, until the diary has its first entry. */
export function SlotHint({ slot }: { slot: Slot }) {
  const styles = useStyles();
  if (!useDiaryQuery(['isDiaryEmpty'], ['DiaryEntry'], isDiaryEmpty).data) return null;
  return (
    <>
      <View style={styles.hintEdge} />
      <Caption style={styles.fills}>{DAY.slotHint[slot]}</Caption>
    </>
  );
}
