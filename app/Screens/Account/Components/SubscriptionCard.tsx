import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { RADIUS, SPACE } from '@Constants/Theme';
import { SUBSCRIPTION } from '@Constants/Wording/account';
import { COMMON } from '@Constants/Wording/common';
import type { Subscription } from '@Core/platformData';
import { useAccount } from '@Hooks/useAccount';
import { useIsPlatformDataStale } from '@Hooks/useIsPlatformDataStale';
import { themedStyles } from '@Hooks/useTheme';
import type { Fetched } from '@Services/platform/PlatformCache';
import { usePlatformStore } from '@Stores/platformStore';
import { dateLabel, momentLabel } from '@Utils/dateLabels';

function Plan({ value: { plan, status, renewsAt }, fetchedAt }: Fetched<Subscription>) {
  const styles = useStyles();
  const stale = useIsPlatformDataStale();
  const renews = status !== 'cancelled' && status !== 'none' && renewsAt;
  const details = [
    renews && SUBSCRIPTION.renews(dateLabel(renews, 'd MMM yyyy')),
    SUBSCRIPTION.managedOnWeb,
    stale && SUBSCRIPTION.asOf(momentLabel(fetchedAt)),
  ];
  return (
    <>
      <View style={styles.plan}>
        <AppText style={styles.planName}>{plan || SUBSCRIPTION.heading}</AppText>
        <View style={styles.status}>
          <AppText variant="caption" ink={status === 'past_due' ? 'danger' : 'accentText'}>
            {SUBSCRIPTION.statuses[status]}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" ink="muted">
        {details.filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}

/** Who is signed in, and on what plan. */
export function SubscriptionCard() {
  const styles = useStyles();
  const { email, displayName } = useAccount().profile;
  const { subscription, refreshing } = usePlatformStore();
  return (
    <Card>
      <View style={styles.person}>
        <AppText variant="heading">{displayName || email}</AppText>
        {displayName && displayName !== email ? (
          <AppText variant="caption" ink="muted">
            {email}
          </AppText>
        ) : null}
      </View>
      {subscription ? (
        <Plan {...subscription} />
      ) : (
        <AppText ink="muted">{refreshing ? COMMON.loading : SUBSCRIPTION.notLoaded}</AppText>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  person: { paddingBottom: SPACE.m, borderBottomWidth: 1, borderBottomColor: palette.rule },
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  planName: { flex: 1 },
  status: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentWash,
  },
}));
