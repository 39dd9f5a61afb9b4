import { Page } from '@/components/common/Page';

export function LicencesScreen() {
  return <Page />;
}
