import type { AxiosAdapter } from 'axios';

import type { Services } from '@/services/types';

export type DataServices = Pick<
  Services,
  'apiUrl' | 'clock' | 'tokenStorage' | 'photoFiles' | 'documentSharing'
>;

/** The part of AsyncStorage that the data layer uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export type CancelTimer = () => void;

/** The runtime facilities of the data layer. Injecting them lets it run in plain Node. */
export interface DataPlatform {
  storage: KeyValueStorage;
  createId(): string;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
  openSocket(url: string): Socket;
  /** Defaults to the adapter that axios selects. */
  httpAdapter?: AxiosAdapter;
}
