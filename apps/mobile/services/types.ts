import type { ComponentType } from 'react';

export interface Clock {
  getNow(): Date;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Symptom photos on the device, addressed by photo id because absolute paths change on iOS. */
export interface PhotoFiles {
  /** Copies the JPEG at `sourceUri` into permanent storage. */
  savePhoto(userId: string, photoId: string, sourceUri: string): Promise<void>;
  /** Stores the JPEG that an authenticated GET of `url` returns. */
  downloadPhoto(userId: string, photoId: string, url: string, token: string): Promise<void>;
  /** A URI that expo-image can display, or null when the file is not on this device. */
  getPhotoUri(userId: string, photoId: string): Promise<string | null>;
  /** Appends the file to `form` as the multipart field `fieldName`. */
  appendPhoto(form: FormData, fieldName: string, userId: string, photoId: string): Promise<void>;
  deletePhoto(userId: string, photoId: string): Promise<void>;
  /** Deletes the copies that the camera, the picker and resizing leave, some with GPS tags. */
  deleteCachedImages(): Promise<void>;
  /** Also deletes the cached images. */
  deleteAllPhotos(userId: string): Promise<void>;
}

export interface DocumentSharing {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  /** Deletes the exported files that remain in the cache. */
  deleteDocuments(): Promise<void>;
}

export interface TextRecognition {
  /** The lines of text in the image at `uri`, in reading order. */
  recognize(uri: string): Promise<string[]>;
}

/** `priceLabel` includes the billing period: "$4.99 a month". */
export type BillingStatus = { isAvailable: false } | { isAvailable: true; priceLabel: string };

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** The receipt, or null when the user cancels. */
  purchase(): Promise<string | null>;
  /** The receipt of an earlier purchase, or null when there is none. */
  restore(): Promise<string | null>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface Services {
  /** The API's address, with no trailing slash. */
  apiUrl: string;
  clock: Clock;
  tokenStorage: TokenStorage;
  photoFiles: PhotoFiles;
  documentSharing: DocumentSharing;
  textRecognition: TextRecognition;
  billing: Billing;
  /** Themes what the system draws: pickers, the keyboard and alerts. */
  applyColorScheme(theme: 'system' | 'light' | 'dark'): void;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
