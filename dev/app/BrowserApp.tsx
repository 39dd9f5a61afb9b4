import './browser/preview.css';
import { App } from '@/App';
import type { AppDependencies } from '@/contexts/DependenciesContext';
import { createStreetServices } from '@/services/streets/streetServices';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { createMemoryDatasetStorage } from './browser/memoryDatasetStorage';
import { loadPreviewFont } from './browser/previewFont';
import { previewLocationSource } from './browser/previewLocationSource';
import { createBrowserMapDependencies } from './map/browserMapDependencies';
import { createBrowserPushDependencies } from './push/browserPushDependencies';
import { NotificationBanner } from './push/NotificationBanner';
import { relayUrl } from './serverUrls';

const dependencies: AppDependencies = {
  relayUrl,
  locationSource: previewLocationSource,
  datasetStorage: createMemoryDatasetStorage(),
  createStreetServices,
  TimePicker: BrowserTimePicker,
  ...createBrowserMapDependencies(),
  ...createBrowserPushDependencies(),
};

loadPreviewFont();

export function BrowserApp() {
  return (
    <>
      <App dependencies={dependencies} />
      <NotificationBanner />
    </>
  );
}
