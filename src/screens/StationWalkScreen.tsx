import { Page } from '@/components/common/Page';

export function StationWalkScreen() {
  return <Page />;
}
