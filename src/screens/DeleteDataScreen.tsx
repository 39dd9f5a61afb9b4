import { Page } from '@/components/common/Page';

export function DeleteDataScreen() {
  return <Page />;
}
