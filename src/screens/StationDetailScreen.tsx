import { Page } from '@/components/common/Page';

export function StationDetailScreen() {
  return <Page />;
}
