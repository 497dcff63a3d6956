import type { Services } from '@/services/types';

import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { documentSharing } from './browser/documentSharing';
import { photoFiles } from './browser/photoFiles';
import { getPreviewSettings } from './browser/previewSettings';
import { textRecognition } from './browser/textRecognition';
import { tokenStorage } from './browser/tokenStorage';
import { getDevApiUrl } from './devApiUrl';
import { createFakeBilling } from './fakeBilling';

export const devServices: Services = {
  apiUrl: getPreviewSettings().apiUrl ?? getDevApiUrl(location.hostname),
  clock: { getNow: () => new Date(Date.now() + (getPreviewSettings().clockOffsetMs ?? 0)) },
  tokenStorage,
  photoFiles,
  documentSharing,
  textRecognition,
  billing: createFakeBilling({
    getOutcome: () => getPreviewSettings().billingOutcome ?? 'success',
    storedReceipt: getPreviewSettings().storedReceipt,
  }),
  applyColorScheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  DatePicker: BrowserDatePicker,
};
