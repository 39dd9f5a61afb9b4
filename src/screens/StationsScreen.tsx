import { Page } from '@/components/common/Page';

export function StationsScreen() {
  return <Page />;
}
