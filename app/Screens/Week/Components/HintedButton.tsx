import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { useStyles } from '../styles';

export type HintedButtonProps = ComponentProps<typeof Button> & { hint: string };

export function HintedButton({ hint, ...button }: HintedButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.hinted}>
      <Button {...button} />
      <AppText variant="small" ink="muted" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}
