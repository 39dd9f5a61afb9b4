import { Page } from '@/components/common/Page';

export function TripPlaceSearchScreen() {
  return <Page />;
}
