import { create } from 'zustand';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Storage keys whose last write failed, usually because the phone is full. */
  unsavedKeys: string[];
}

export const useDeviceStore = create<DeviceState>()(() => ({
  isOnline: true,
  isForeground: true,
  unsavedKeys: [],
}));

export function recordWriteResult(storageKey: string, isSaved: boolean): void {
  const { unsavedKeys } = useDeviceStore.getState();
  const wasSaved = !unsavedKeys.includes(storageKey);
  if (isSaved === wasSaved) return;

  useDeviceStore.setState({
    unsavedKeys: isSaved
      ? unsavedKeys.filter((key) => key !== storageKey)
      : [...unsavedKeys, storageKey],
  });
}
