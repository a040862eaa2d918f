import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { PALETTES, RADIUS, SPACE } from '@Constants/Theme';
import { ACCOUNT } from '@Constants/Wording/account';
import { PAPER_TONES, type PaperTone } from '@Core/preferences';
import { useTheme } from '@Hooks/useTheme';
import { useToneStore } from '@Stores/toneStore';

/** Each choice is a scrap of its own paper. */
export function TonePicker({ onPick }: { onPick: (tone: PaperTone) => void }) {
  const palette = useTheme();
  const selected = useToneStore((state) => state.tone);
  return (
    <View role="radiogroup" aria-label={ACCOUNT.paperTone} style={styles.tones}>
      {PAPER_TONES.map((tone) => {
        const paper = PALETTES[tone];
        const checked = tone === selected;
        const borderColor = checked ? palette.accentText : palette.rule;
        return (
          <Touchable
            key={tone}
            role="radio"
            aria-label={ACCOUNT.tones[tone]}
            aria-checked={checked}
            onPress={() => onPick(tone)}
            style={[styles.tone, { backgroundColor: paper.page, borderColor }]}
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

const styles = StyleSheet.create({
  tones: { flexDirection: 'row', gap: SPACE.s },
  tone: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.m,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
});
