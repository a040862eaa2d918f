import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, TARGET } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { AboveKeyboard } from './AboveKeyboard';
import { FormScroll } from './FormScroll';
import { PageHeader } from './PageHeader';
import { ScreenToast } from './Toast';

interface PageProps {
  title: string;
  caption?: string;
  /** The main button. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen pushed over the tabs: Back, a title, and content that scrolls. */
export function Page({ title, caption, footer, children }: PageProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <AboveKeyboard>
      <PageHeader title={title} caption={caption} onBack={() => navigation.goBack()} />
      <FormScroll style={styles.scroll} contentContainerStyle={styles.content}>
        {children}
      </FormScroll>
      <ScreenToast />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </AboveKeyboard>
  );
}

const useStyles = themedStyles(() => ({
  // A tall footer gives way, so that a field still shows above the keyboard.
  scroll: { flex: 1, minHeight: 2 * TARGET },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.s },
  footer: { flexShrink: 1, gap: SPACE.s, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
}));
