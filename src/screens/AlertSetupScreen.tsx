import { Page } from '@/components/common/Page';

export function AlertSetupScreen() {
  return <Page />;
}
