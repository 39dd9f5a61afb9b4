import { Page } from '@/components/common/Page';

export function OnboardingScreen() {
  return <Page />;
}
