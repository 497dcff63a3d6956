export { AppNavigator as default } from '@/modules/shell';

// A link that opens any other screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
