import { Page } from '@/components/common/Page';

export function AddressSearchScreen() {
  return <Page />;
}
