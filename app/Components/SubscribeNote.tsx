import { SUBSCRIPTION } from '@Constants/Wording/account';
import { usePlatformStore } from '@Stores/platformStore';
import { Note } from './Note';

/** Shown only beside the platform's data: the diary itself needs no plan. */
export function SubscribeNote() {
  const status = usePlatformStore((data) => data.subscription?.value.status);
  if (status !== 'none' && status !== 'cancelled') return null;
  return <Note icon="globe-outline" text={SUBSCRIPTION.subscribe} />;
}
