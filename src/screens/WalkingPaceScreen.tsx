import { Page } from '@/components/common/Page';

export function WalkingPaceScreen() {
  return <Page />;
}
