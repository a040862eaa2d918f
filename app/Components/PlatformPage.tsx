import { useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { WHEEL } from '@Constants/Wording/wheel';
import { useTheme } from '@Hooks/useTheme';
import { refreshPlatformData } from '@Stores/accountStore';
import { IconButton } from './IconButton';
import { PageHeader } from './PageHeader';

interface PlatformPageProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A tab that shows the coaching platform's data. A pull refreshes it, or a button on the web. */
export function PlatformPage({ title, caption, children }: PlatformPageProps) {
  const palette = useTheme();
  const { bottom } = useSafeAreaInsets();
  // Only a refresh that the user asked for moves the page.
  const [pulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    void refreshPlatformData().then(() => setPulled(false));
  };

  return (
    <>
      <PageHeader title={title} caption={caption}>
        {Platform.OS === 'web' && (
          <IconButton
            icon={pulled ? 'hourglass-outline' : 'refresh'}
            label={WHEEL.refresh}
            aria-busy={pulled}
            onPress={refresh}
          />
        )}
      </PageHeader>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[styles.content, { paddingBottom: TAB_BAR_CLEARANCE + bottom }]}
        refreshControl={
          Platform.OS === 'web' ? undefined : (
            <RefreshControl
              refreshing={pulled}
              onRefresh={refresh}
              tintColor={palette.muted}
              colors={[palette.accentText]}
              progressBackgroundColor={palette.field}
            />
          )
        }
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
});
