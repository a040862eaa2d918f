import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { PALETTES } from '@Constants/Theme';
import { ACCOUNT } from '@Constants/Wording/account';
import { PAPER_TONES, type PaperTone } from '@Core/preferences';
import { useToneStore } from '@Stores/toneStore';
import { useStyles } from '../styles';

/** Each choice is a scrap of its own paper. */
export function TonePicker({ onPick }: { onPick: (tone: PaperTone) => void }) {
  const styles = useStyles();
  const selected = useToneStore((state) => state.tone);
  return (
    <View role="radiogroup" aria-label={ACCOUNT.paperTone} style={styles.tones}>
      {PAPER_TONES.map((tone) => {
        const paper = PALETTES[tone];
        const checked = tone === selected;
        return (
          <Touchable
            key={tone}
            role="radio"
            aria-label={ACCOUNT.tones[tone]}
            aria-checked={checked}
            onPress={() => onPick(tone)}
            style={[styles.tone, checked && styles.chosenTone, { backgroundColor: paper.page }]}
          >
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              colour={checked ? paper.accentText : paper.muted}
            />
            <AppText variant="caption" colour={paper.ink}>
              {ACCOUNT.tones[tone]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
