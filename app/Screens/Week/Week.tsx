import { PageHeader } from '@Components/PageHeader';

export function Week() {
  return <PageHeader title="Week" />;
}
