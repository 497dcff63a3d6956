import type { DataServices } from '../platform';
import { PHOTO_IDS_KEY } from '../storage/keys';
import type { VersionedStorage } from '../storage/VersionedStorage';
import type { DiaryStore } from '../store/DiaryStore';
import { getPhotoIds, getSavedRecord } from '../store/records';

interface PhotoLibraryOptions {
  userId: string;
  services: DataServices;
  storage: VersionedStorage;
  store: DiaryStore;
  /** Aborted when the user's session ends. */
  signal: AbortSignal;
  getToken(): string;
}

/** One user's photo files. The stored list of their ids is what makes orphaned files findable. */
export class PhotoLibrary {
  /** Photos that an open editor may hold although no symptom lists them yet. */
  private readonly draftPhotoIds = new Set<string>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly options: PhotoLibraryOptions) {}

  async addPhoto(photoId: string, jpegUri: string): Promise<void> {
    const { services, userId } = this.options;
    this.draftPhotoIds.add(photoId);
    await this.registerPhoto(photoId);
    await services.photoFiles.savePhoto(userId, photoId, jpegUri);
  }

  /** Downloads the photo when it is not on this phone, and rejects when that fails. */
  async loadPhotoUri(photoId: string): Promise<string | null> {
    const localUri = await this.getLocalUri(photoId);
    if (localUri !== null) return localUri;
    const download =
      this.downloads.get(photoId) ??
      this.downloadPhoto(photoId).finally(() => this.downloads.delete(photoId));
    this.downloads.set(photoId, download);
    await download;
    return this.getLocalUri(photoId);
  }

  /** The body of the upload request, or null when the file is not on this phone. */
  async buildUploadForm(photoId: string): Promise<FormData | null> {
    const { services, userId } = this.options;
    if ((await this.getLocalUri(photoId)) === null) return null;
    const form = new FormData();
    form.append('id', photoId);
    await services.photoFiles.appendPhoto(form, 'file', userId, photoId);
    return form;
  }

  /** Does nothing while `canUndo` returns true, since Undo can restore a symptom with its photos. */
  async removeOrphanedPhotos(canUndo: () => boolean): Promise<void> {
    const { services, storage, store, userId } = this.options;
    await store.runWrite(async () => {
      const localPhotoIds = await this.readPhotoIds();
      if (localPhotoIds.length === 0 || canUndo()) return;
      const listedPhotoIds = this.collectListedPhotoIds();
      for (const photoId of listedPhotoIds) this.draftPhotoIds.delete(photoId);
      const isInUse = (id: string) => listedPhotoIds.has(id) || this.draftPhotoIds.has(id);
      const orphanedIds = localPhotoIds.filter((id) => !isInUse(id));
      if (orphanedIds.length === 0) return;
      for (const photoId of orphanedIds) await services.photoFiles.deletePhoto(userId, photoId);
      await storage.writeValue(PHOTO_IDS_KEY, localPhotoIds.filter(isInUse));
    });
  }

  private collectListedPhotoIds(): Set<string> {
    const { confirmed, state } = this.options.store;
    const photoIds = new Set<string>();
    const addPhotoId = (photoId: string) => photoIds.add(photoId);
    confirmed.diary.symptoms.forEach((symptom) => symptom.photoIds.forEach(addPhotoId));
    state.queue.forEach(({ change }) => getPhotoIds(getSavedRecord(change)).forEach(addPhotoId));
    return photoIds;
  }

  private async downloadPhoto(photoId: string): Promise<void> {
    const { services, signal, userId } = this.options;
    await this.registerPhoto(photoId);
    const url = `${services.apiUrl}/photos/${photoId}`;
    await services.photoFiles.downloadPhoto(userId, photoId, url, this.options.getToken());
    // The account's files may have been wiped during the download.
    if (signal.aborted) await services.photoFiles.deletePhoto(userId, photoId);
  }

  private getLocalUri(photoId: string): Promise<string | null> {
    return this.options.services.photoFiles.getPhotoUri(this.options.userId, photoId);
  }

  private async readPhotoIds(): Promise<string[]> {
    return (await this.options.storage.readValue<string[]>(PHOTO_IDS_KEY)) ?? [];
  }

  private registerPhoto(photoId: string): Promise<void> {
    const { storage, store } = this.options;
    return store.runWrite(async () => {
      const photoIds = await this.readPhotoIds();
      if (photoIds.includes(photoId)) return;
      await storage.writeValue(PHOTO_IDS_KEY, [...photoIds, photoId]);
    });
  }
}
