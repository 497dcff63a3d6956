import { randomUUID } from 'node:crypto';

import { createAppData } from '@/data/createAppData';
import { buildSaveChange } from '@/domain/changes';

import { NOW } from './factories';
import { createFakeApi, EMAIL, PASSWORD } from './fakeApi';
import { createMemoryStorage, seedSignedInDevice } from './seedDevice';

export function buildDeleteChange(collection, { id }) {
  return { type: 'delete', collection, id };
}

/** Runs every pending promise callback, which is all the work that the fake API needs. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function createTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

/**
 * One device's real data layer in plain Node, on in-memory storage and virtual time. `network` is a
 * fake API, or any object with its `adapter` and `WebSocket`.
 */
export class TestDevice {
  storage = createMemoryStorage();
  tokenStorage = createTokenStorage();
  /** The ids of the photo files on this device. */
  photoFileIds = new Set();
  hasExportedDocuments = true;
  isOffline = false;
  nowMs = Date.parse(NOW);
  timers = new Set();

  constructor(network, { apiUrl = 'http://api.test', photoBytes = 'jpeg' } = {}) {
    Object.assign(this, { network, apiUrl, photoBytes });
  }

  get diary() {
    return this.app.stores.diary.getState().diary;
  }

  get queue() {
    return this.app.stores.diary.getState().queue;
  }

  get session() {
    return this.app.stores.session.getState();
  }

  createServices() {
    const { photoFileIds } = this;
    return {
      apiUrl: this.apiUrl,
      clock: { getNow: () => new Date(this.nowMs) },
      tokenStorage: this.tokenStorage,
      documentSharing: { deleteDocuments: async () => void (this.hasExportedDocuments = false) },
      photoFiles: {
        savePhoto: async (userId, photoId) => void photoFileIds.add(photoId),
        downloadPhoto: async (userId, photoId, url, token) => {
          const user = this.network.usersByToken.get(token);
          if (this.isOffline || !user.diary.photoIds.has(photoId)) throw new Error(`GET ${url}`);
          photoFileIds.add(photoId);
        },
        getPhotoUri: async (userId, photoId) =>
          photoFileIds.has(photoId) ? `file:${photoId}` : null,
        appendPhoto: async (form, fieldName) =>
          form.append(fieldName, new Blob([this.photoBytes], { type: 'image/jpeg' }), 'photo.jpg'),
        deletePhoto: async (userId, photoId) => void photoFileIds.delete(photoId),
        deleteCachedImages: async () => undefined,
        deleteAllPhotos: async () => photoFileIds.clear(),
      },
    };
  }

  createPlatform() {
    const { timers } = this;
    return {
      storage: this.storage,
      createId: randomUUID,
      httpAdapter: (config) =>
        this.isOffline ? OFFLINE_API.adapter(config) : this.network.adapter(config),
      openSocket: (url) => new (this.isOffline ? OFFLINE_API : this.network).WebSocket(url),
      setTimer: (callback, delayMs) => {
        const timer = { callback, dueMs: this.nowMs + delayMs };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    };
  }

  async start() {
    this.app = createAppData(this.createServices(), this.createPlatform());
    await this.app.start();
    await flushPromises();
  }

  async restart() {
    await this.app.stop();
    await this.start();
  }

  async signIn(email = EMAIL) {
    await this.app.session.signIn({ email, password: PASSWORD });
    await flushPromises();
  }

  async applyChanges(...changes) {
    const { undo } = await this.app.diary.applyChanges(changes);
    await flushPromises();
    return { undo: () => undo().then(flushPromises) };
  }

  saveRecord(collection, record) {
    return this.applyChanges(buildSaveChange(collection, record));
  }

  deleteRecord(collection, record) {
    return this.applyChanges(buildDeleteChange(collection, record));
  }

  async reconnect() {
    this.isOffline = false;
    await this.app.syncNow();
    await flushPromises();
  }

  /** Moves the clock, and runs each timer that becomes due. */
  async advanceTime(durationMs) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((left, right) => left.dueMs - right.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.nowMs = timer.dueMs;
      timer.callback();
      await flushPromises();
    }
    this.nowMs = endMs;
  }

  expireUndo() {
    return this.advanceTime(10_000);
  }
}

const OFFLINE_API = Object.assign(createFakeApi(), { isOffline: true });

export async function startSignedOutDevice(api) {
  const device = new TestDevice(api);
  await device.start();
  return device;
}

/** A new device that signs in to the account of `EMAIL`. */
export async function startOtherDevice(api) {
  const device = await startSignedOutDevice(api);
  await device.signIn();
  return device;
}

/** A fake API and a signed-in device, both holding `buildDiary(diary)`. */
export async function startSyncedDevice(diary = {}, account = {}) {
  const api = createFakeApi();
  const device = new TestDevice(api);
  const { storage, tokenStorage } = device;
  await seedSignedInDevice({ api, storage, tokenStorage, diary, account });
  await device.start();
  api.requests.length = 0;
  return { api, device };
}
