import { expect, scene } from '../../../e2e/harness/screenshots';

scene('Insights of the demo account', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo', route: '/insights' });
  await expect(page.getByText('See the report')).toBeVisible();
  await capture('demo-insights');

  await page.getByText('See the report').click();
  await expect(page.getByText('Severity trend')).toBeVisible();
  await capture('demo-report', { isFullLength: true });
});
