import type { Href } from 'expo-router';

export function getTriggerDetailsHref(triggerId: string): Href {
  return { pathname: '/trigger-details', params: { id: triggerId } };
}
