import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles } from '@Hooks/useTheme';
import { AppText, Caption } from './AppText';
import { IconButton } from './IconButton';

interface PageHeaderProps {
  title: string;
  /** A muted line over the title. */
  caption?: string;
  onBack?: () => void;
  /** Controls at the far end. */
  children?: ReactNode;
}

export function PageHeader({ title, caption, onBack, children }: PageHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.s }]}>
      {onBack && (
        <IconButton icon="chevron-back" label={COMMON.back} onPress={onBack} style={styles.back} />
      )}
      <View style={styles.words}>
        {caption !== undefined && <Caption>{caption}</Caption>}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
  },
  back: { marginLeft: -SPACE.m },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
}));
