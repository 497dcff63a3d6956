import type { Symptom } from '@/domain/records';

import { type ApiError, isRefusal } from '../api/ApiError';
import type { DiaryApi } from '../api/DiaryApi';
import type { PhotoLibrary } from './PhotoLibrary';

export interface UploadResult {
  /** The symptom's photos that the server holds. */
  photoIds: string[];
  refusal?: ApiError;
}

export class PhotoUploader {
  /** Uploads that precede an unconfirmed save, so that its retry does not repeat them. */
  private readonly uploadedIdsBySymptom = new WeakMap<Symptom, Set<string>>();

  constructor(
    private readonly api: DiaryApi,
    private readonly library: PhotoLibrary,
  ) {}

  async uploadPhotos(symptom: Symptom, confirmedIds: readonly string[]): Promise<UploadResult> {
    const uploadedIds = this.uploadedIdsBySymptom.get(symptom) ?? new Set<string>();
    this.uploadedIdsBySymptom.set(symptom, uploadedIds);
    const isUploaded = (id: string) => confirmedIds.includes(id) || uploadedIds.has(id);

    let refusal: ApiError | undefined;
    for (const photoId of symptom.photoIds.filter((id) => !isUploaded(id))) {
      const form = await this.library.buildUploadForm(photoId);
      // With no file here and no confirmed copy, the photo was removed on another phone.
      if (!form) continue;
      try {
        await this.api.uploadPhoto(form);
        uploadedIds.add(photoId);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        refusal = error;
      }
    }
    return { photoIds: symptom.photoIds.filter(isUploaded), refusal };
  }

  /** The server erases a photo that its symptom stops listing, so uploads count for one save. */
  clearUploads(symptom: Symptom): void {
    this.uploadedIdsBySymptom.delete(symptom);
  }
}
