import { View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { AppText, Caption } from '../AppText';

/** A field of a pulse or reflection that can no longer be edited. Its text can be copied. */
export function Answer({ label, text, blank }: { label: string; text?: string; blank?: string }) {
  const styles = useStyles();
  if (!text && !blank) return null;
  return (
    <View style={styles.answer}>
      <Caption>{label}</Caption>
      <AppText selectable ink={text ? 'ink' : 'muted'}>
        {text || blank}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(() => ({ answer: { gap: 2, paddingVertical: SPACE.xs } }));
