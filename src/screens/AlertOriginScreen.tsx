import { Page } from '@/components/common/Page';

export function AlertOriginScreen() {
  return <Page />;
}
