import { StyleSheet, View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { AppText } from '../AppText';

/** A field of a pulse or reflection that can no longer be edited. Its text can be copied. */
export function Answer({ label, text, blank }: { label: string; text?: string; blank?: string }) {
  if (!text && !blank) return null;
  return (
    <View style={styles.answer}>
      <AppText variant="caption" ink="muted">
        {label}
      </AppText>
      <AppText selectable ink={text ? 'ink' : 'muted'}>
        {text || blank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ answer: { gap: 2, paddingVertical: SPACE.xs } });
