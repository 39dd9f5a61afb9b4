import { Page } from '@/components/common/Page';

export function StatusScreen() {
  return <Page />;
}
