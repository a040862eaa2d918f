import { PageHeader } from '@Components/PageHeader';

export function Account() {
  return <PageHeader title="Account" />;
}
