import { Appearance, Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { documentSharing } from './documentSharing';
import { IosDatePicker } from './IosDatePicker';
import { photoFiles } from './photoFiles';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

/** The services that every entry point shares on a phone. */
export const deviceServices: Omit<Services, 'apiUrl' | 'billing' | 'textRecognition'> = {
  clock: { getNow: () => new Date() },
  tokenStorage,
  photoFiles,
  documentSharing,
  applyColorScheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
