export { TabNavigator as default } from '@/modules/shell';
