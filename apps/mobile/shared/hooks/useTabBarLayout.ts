import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT_PX = 72;
const TAB_BAR_INSET_PX = 14;

/** Where the floating tab bar sits, and the padding that lets content scroll clear of it. */
export function useTabBarLayout(): { height: number; bottom: number; clearance: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom - 8, TAB_BAR_INSET_PX);
  return { height: TAB_BAR_HEIGHT_PX, bottom, clearance: bottom + TAB_BAR_HEIGHT_PX + 32 };
}
