import { PageHeader } from '@Components/PageHeader';

export function Day() {
  return <PageHeader title="Day" />;
}
