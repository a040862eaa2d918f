import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@Components/Chip';
import { DAY } from '@Constants/Wording/day';
import { useStyles, YEAR_WIDTH } from '../styles';

const YEARS_BACK = 15;
const YEARS_AHEAD = 3;
const BEFORE_CHOSEN = 2;

interface YearChoicesProps {
  year: string;
  thisYear: string;
  onPick: (year: string) => void;
}

export function YearChoices({ year, thisYear, onPick }: YearChoicesProps) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [opened] = useState(Number(year));
  const from = Math.min(opened, Number(thisYear)) - YEARS_BACK;
  const length = Math.max(opened, Number(thisYear)) + YEARS_AHEAD - from + 1;
  const years = Array.from({ length }, (_, index) => String(from + index));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      aria-label={DAY.year}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.years}
      onContentSizeChange={(width) => {
        const x = (opened - from - BEFORE_CHOSEN) * Math.max(YEAR_WIDTH, width / length);
        scroller.current?.scrollTo({ x, animated: false });
      }}
    >
      {years.map((one) => (
        <Chip
          key={one}
          role="radio"
          label={one}
          selected={one === year}
          onPress={() => onPick(one)}
          style={styles.year}
        />
      ))}
    </ScrollView>
  );
}
