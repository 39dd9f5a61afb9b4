import type { Settings } from '@bora/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useState, type ComponentType, type ReactNode } from 'react';
import type { LocationSource } from '@/services/location/locationSource';
import type { MapDependencies } from '@/services/map/mapDependencies';
import type { PushDependencies } from '@/services/notifications/pushDependencies';
import { createRelayClient, type RelayClient } from '@/services/relay/relayClient';
import type { DatasetStorage, StreetServices } from '@/services/streets/streetServices';

export interface TimePickerProps {
  label: string;
  valueMs: number;
  /** Only the Lisbon time of day of `valueMs` is meaningful. */
  onChange: (valueMs: number) => void;
}

/** State that the operating system keeps for the app. */
interface NativeState {
  /** Applies the theme to system dialogs, menus and scroll indicators. */
  applyTheme(theme: Settings['theme']): void;
  /** Removes delivered notifications and cached map tiles. */
  clearData(): Promise<unknown>;
}

/** What differs between production, development and tests. */
export interface AppDependencies extends MapDependencies, PushDependencies {
  relayUrl: string;
  locationSource: LocationSource;
  datasetStorage: DatasetStorage;
  createStreetServices: (datasetJson: string) => StreetServices;
  TimePicker: ComponentType<TimePickerProps>;
  nativeState?: NativeState;
}

interface Dependencies extends AppDependencies {
  relayClient: RelayClient;
}

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

const DependenciesContext = createContext<Dependencies | null>(null);

export function DependenciesProvider({ dependencies, children }: DependenciesProviderProps) {
  const [value] = useState(() => ({
    ...dependencies,
    relayClient: createRelayClient(dependencies.relayUrl),
  }));
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );

  return (
    <DependenciesContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
}

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesProvider ancestor');
  return dependencies;
}
