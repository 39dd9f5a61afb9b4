import { Page } from '@/components/common/Page';

export function TripScreen() {
  return <Page />;
}
