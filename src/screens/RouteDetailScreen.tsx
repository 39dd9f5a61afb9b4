import { Page } from '@/components/common/Page';

export function RouteDetailScreen() {
  return <Page />;
}
