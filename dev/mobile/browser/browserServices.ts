import type { Services } from '@/services/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { documentSharing } from './documentSharing';
import { photoFiles } from './photoFiles';
import { getPreviewSettings } from './previewSettings';
import { textRecognition } from './textRecognition';
import { tokenStorage } from './tokenStorage';
import { getDevApiUrl } from '../devApiUrl';
import { createFakeBilling } from '../fakeBilling';

export function createBrowserServices(): Services {
  return {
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
}
