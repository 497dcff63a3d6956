import { buildMeal } from '@/testing/factories';

import { expect, scene } from '../../../e2e/harness/screenshots';

scene('badges in progress', async ({ page, phone, capture }) => {
  await phone.openApp({
    route: '/badges',
    records: { meals: [buildMeal(), buildMeal()], badges: [] },
  });
  await expect(page.getByText('Badge earned: First log')).toBeVisible();
  await capture('badge-celebration');

  await expect(page.getByText('Badge earned: First log')).toBeHidden();
  await capture('badges', { variants: ['small'] });
});
