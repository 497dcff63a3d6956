import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VolumeUnit } from '@/domain/volume';

import { PREFERENCES_KEY } from './storage/keys';
import type { VersionedStorage } from './storage/VersionedStorage';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  volumeUnit: VolumeUnit;
  /** Can name a deleted baby, or a baby of the previous user. */
  selectedBabyId: string | null;
}

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
}

export interface PreferencesStore {
  state: StoreApi<PreferencesState>;
  load(): Promise<void>;
  /** Takes effect at once, and resolves after the storage write. */
  update(update: Partial<Preferences>): Promise<void>;
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  volumeUnit: 'ml',
  selectedBabyId: null,
};

export function createPreferencesStore(storage: VersionedStorage): PreferencesStore {
  const state = createStore<PreferencesState>(() => ({ ...DEFAULT_PREFERENCES, isLoaded: false }));
  return {
    state,
    async load() {
      // A failed read leaves the defaults, so that it cannot keep the app on its splash screen.
      const [read] = await Promise.allSettled([storage.readValue<Preferences>(PREFERENCES_KEY)]);
      state.setState({ ...(read.status === 'fulfilled' && read.value), isLoaded: true });
    },
    update(update) {
      state.setState(update);
      const { theme, volumeUnit, selectedBabyId } = state.getState();
      return storage.writeValue(PREFERENCES_KEY, { theme, volumeUnit, selectedBabyId });
    },
  };
}
