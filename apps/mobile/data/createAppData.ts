import type { Diary } from '@/domain/diary';
import type { Change } from '@/domain/changes';

import type { DataPlatform, DataServices } from './platform';
import { createPreferencesStore, type PreferencesStore } from './preferences';
import { createSessionActions, type SessionActions } from './session/createSessionActions';
import { SessionManager } from './session/SessionManager';
import { openDeviceStorage } from './storage/keys';
import type { AppliedChanges } from './store/DiaryEditor';
import { createStores, type Stores } from './stores';

export interface DiaryActions {
  /** Resolves after the storage write, and rejects when it fails. */
  applyChanges(changes: readonly Change[]): Promise<AppliedChanges>;
  retryFailedChange(id: string): Promise<void>;
  /** The record returns to the server's version, or disappears when the server has none. */
  discardFailedChange(id: string): Promise<void>;
  saveFailedChangeAsNew(id: string): Promise<void>;
  dismissQuarantineNotice(): Promise<void>;
}

export interface PhotoActions {
  /** Copies the JPEG into permanent storage and resolves to its photo id. */
  addPhoto(jpegUri: string): Promise<string>;
  /** Downloads the photo when it is not on this phone, and rejects when that fails. */
  loadPhotoUri(photoId: string): Promise<string | null>;
}

export interface AppData {
  stores: Stores;
  /** The current diary, for code that must not render again when it changes. */
  getDiary(): Diary;
  session: SessionActions;
  diary: DiaryActions;
  photos: PhotoActions;
  preferences: PreferencesStore;
  /** Loads the stored state and starts to sync. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Renews the token and syncs at once. Never rejects: the sync summary reports errors. */
  syncNow(): Promise<void>;
}

/** One phone's stores, API client and sync engine. */
export function createAppData(services: DataServices, platform: DataPlatform): AppData {
  const stores = createStores();
  const preferences = createPreferencesStore(openDeviceStorage(platform.storage));
  const manager = new SessionManager(services, platform, stores);

  return {
    stores,
    getDiary: () => stores.diary.getState().diary,
    preferences,
    session: createSessionActions(manager, services.clock),
    diary: {
      applyChanges: async (changes) => manager.requireUser().editor.applyChanges(changes),
      retryFailedChange: async (id) => manager.requireUser().editor.retryFailedChange(id),
      discardFailedChange: async (id) => manager.requireUser().editor.discardFailedChange(id),
      saveFailedChangeAsNew: async (id) => manager.requireUser().editor.saveFailedChangeAsNew(id),
      dismissQuarantineNotice: async () =>
        manager.requireUser().store.updatePullState({ hasQuarantinedData: false }),
    },
    photos: {
      async addPhoto(jpegUri) {
        const photoId = platform.createId();
        await manager.requireUser().photos.addPhoto(photoId, jpegUri);
        return photoId;
      },
      loadPhotoUri: async (photoId) => manager.requireUser().photos.loadPhotoUri(photoId),
    },
    async start() {
      await Promise.all([preferences.load(), manager.start()]);
    },
    stop: () => manager.stop(),
    syncNow: async () => manager.user?.resume(),
  };
}
