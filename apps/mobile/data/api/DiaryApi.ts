import type { AxiosInstance } from 'axios';

import { buildSaveChange, type DeleteChange, type SaveChange } from '@/domain/changes';
import type { Collection, DiaryRecord } from '@/domain/records';

import { buildUnreachableError } from './ApiError';
import type { SyncPage } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

export const RESOURCE_PATHS: Record<Collection, string> = {
  babies: '/babies',
  triggers: '/triggers',
  favorites: '/favorites',
  meals: '/meals',
  milkBatches: '/milk-batches',
  nursingFeeds: '/nursing-feeds',
  bottleFeeds: '/bottle-feeds',
  solidFeeds: '/solid-feeds',
  symptoms: '/symptoms',
  otherFactors: '/other-factors',
  badges: '/badges',
};

export class DiaryApi {
  constructor(private readonly client: AxiosInstance) {}

  /** Resolves to the record as the server stored it, which can differ from the one sent. */
  async saveRecord({ collection, record }: SaveChange, isNew: boolean): Promise<SaveChange> {
    const path = RESOURCE_PATHS[collection];
    const response = isNew
      ? await this.client.post<DiaryRecord>(path, record)
      : await this.client.put<DiaryRecord>(`${path}/${record.id}`, record);
    if (response.data.id !== record.id) throw buildUnreachableError(response.status);
    return buildSaveChange(collection, response.data);
  }

  async deleteRecord({ collection, id, mergedIntoId }: DeleteChange): Promise<void> {
    const path = `${RESOURCE_PATHS[collection]}/${id}`;
    const { status } = await this.client.delete(path, { params: { mergedIntoId } });
    if (status !== 204) throw buildUnreachableError(status);
  }

  async getSyncPage(cursor: number): Promise<SyncPage> {
    return (await this.client.get<SyncPage>('/sync', { params: { cursor } })).data;
  }

  async uploadPhoto(form: FormData): Promise<void> {
    await this.client.postForm('/photos', form, { timeout: UPLOAD_TIMEOUT_MS });
  }
}
