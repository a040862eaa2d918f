import { View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Card } from '@Components/Card';
import { SUBSCRIPTION } from '@Constants/Wording/account';
import { COMMON } from '@Constants/Wording/common';
import type { Subscription } from '@Core/platformData';
import { useAccount } from '@Hooks/useAccount';
import { usePlatform, usePlatformRefresh } from '@Hooks/usePlatform';
import type { Fetched } from '@Services/platform/PlatformCache';
import { useClockStore } from '@Stores/clockStore';
import { dateLabel, momentLabel } from '@Utils/dateLabels';
import { useStyles } from '../styles';

function Plan(subscription: Fetched<Subscription>) {
  const { plan, status, renewsAt } = subscription.value;
  const styles = useStyles();
  const { isStale } = usePlatformRefresh();
  const today = useClockStore((clock) => clock.today);
  const date = renewsAt && dateLabel(renewsAt, 'd MMM yyyy');
  const isAhead = renewsAt !== null && renewsAt >= today;
  const details = [
    date && isAhead && (status === 'active' || status === 'trialing') && SUBSCRIPTION.renews(date),
    date && status === 'past_due' && SUBSCRIPTION.paymentDue(date, isAhead),
    SUBSCRIPTION.managedOnWeb,
    isStale(subscription) && SUBSCRIPTION.asOf(momentLabel(subscription.fetchedAt)),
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
      <Caption>{details.filter(Boolean).join(' ')}</Caption>
    </>
  );
}

/** Who is signed in, and on what plan. */
export function SubscriptionCard() {
  const styles = useStyles();
  const { profile } = useAccount();
  const { subscription, displayName } = usePlatform((data) => data);
  const { isFetching, needsSignIn } = usePlatformRefresh();
  const name = (displayName?.value ?? profile.displayName) || profile.email;
  const notLoaded = needsSignIn ? SUBSCRIPTION.signInToLoad : SUBSCRIPTION.notLoaded;
  return (
    <Card>
      <View style={styles.person}>
        <AppText variant="heading">{name}</AppText>
        {name !== profile.email && <Caption>{profile.email}</Caption>}
      </View>
      {subscription ? (
        <Plan {...subscription} />
      ) : (
        <AppText ink="muted">{isFetching ? COMMON.loading : notLoaded}</AppText>
      )}
    </Card>
  );
}
