import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_CLEARANCE } from '@Constants/Theme';
import { SUBSCRIPTION } from '@Constants/Wording/account';
import { SYNC } from '@Constants/Wording/sync';
import { WHEEL } from '@Constants/Wording/wheel';
import { usePlatform, usePlatformRefresh } from '@Hooks/usePlatform';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { IconButton } from './IconButton';
import { Note } from './Note';
import { PageHeader } from './PageHeader';

interface PlatformPageProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A tab that shows the coaching platform's data. A pull refreshes it, or a button on the web. */
export function PlatformPage({ title, caption, children }: PlatformPageProps) {
  const navigation = useNavigation();
  const palette = useTheme();
  const { bottom } = useSafeAreaInsets();
  // Only a refresh that the user asked for moves the page.
  const { refresh, isAskedFor, needsSignIn } = usePlatformRefresh();
  const signIn = { label: SYNC.signIn, onPress: () => navigation.navigate('SyncDetails') };

  return (
    <>
      <PageHeader title={title} caption={caption}>
        {Platform.OS === 'web' && (
          <IconButton
            icon={isAskedFor ? 'hourglass-outline' : 'refresh'}
            label={WHEEL.refresh}
            aria-busy={isAskedFor}
            onPress={refresh}
          />
        )}
      </PageHeader>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[useStyles().content, { paddingBottom: TAB_BAR_CLEARANCE + bottom }]}
        refreshControl={
          Platform.OS === 'web' ? undefined : (
            <RefreshControl
              refreshing={isAskedFor}
              onRefresh={refresh}
              tintColor={palette.muted}
              colors={[palette.accentText]}
              progressBackgroundColor={palette.field}
            />
          )
        }
      >
        {needsSignIn && <Note icon="log-in-outline" text={WHEEL.signInToRefresh} action={signIn} />}
        {children}
      </ScrollView>
    </>
  );
}

/** Shown only beside the platform's data: the diary itself needs no plan. */
export function SubscribeNote() {
  const status = usePlatform((data) => data.subscription?.value.status);
  if (status !== 'none' && status !== 'cancelled') return null;
  return <Note icon="globe-outline" text={SUBSCRIPTION.subscribe} />;
}

const useStyles = themedStyles(() => ({
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
}));
