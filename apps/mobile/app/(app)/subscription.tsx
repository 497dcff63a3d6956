export { SubscriptionScreen as default } from '@/modules/subscription';
