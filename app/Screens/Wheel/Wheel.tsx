import { PageHeader } from '@Components/PageHeader';

export function Wheel() {
  return <PageHeader title="Wheel" />;
}
