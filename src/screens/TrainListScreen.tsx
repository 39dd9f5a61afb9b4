import { Page } from '@/components/common/Page';

export function TrainListScreen() {
  return <Page />;
}
