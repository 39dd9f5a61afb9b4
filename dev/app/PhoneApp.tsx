import { App } from '@/App';
import type { AppDependencies } from '@/contexts/DependenciesContext';
import { phoneDependencies } from '@/phoneDependencies';
import { createPhonePushDependencies } from './push/phonePushDependencies';
import { relayUrl } from './serverUrls';

const dependencies: AppDependencies = {
  relayUrl,
  ...phoneDependencies,
  ...createPhonePushDependencies(),
};

export function PhoneApp() {
  return <App dependencies={dependencies} />;
}
