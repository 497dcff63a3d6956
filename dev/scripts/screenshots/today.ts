import { expect, scene } from '../../../e2e/harness/screenshots';
import { ALL_SIZES } from '../sceneHelpers';

scene('Today, first use', async ({ page, phone, capture }) => {
  await phone.openApp();
  await expect(page.getByText('Nothing logged yet today')).toBeVisible();
  await capture('today-empty', { variants: ['small'] });

  await page.getByRole('button', { name: 'Add an entry' }).click();
  await expect(page.getByText('What would you like to log?')).toBeVisible();
  await capture('today-quick-add');
});

scene('Today, filled', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo' });
  await expect(page.getByText('Timeline')).toBeVisible();
  await capture('today', ALL_SIZES);

  await page.getByRole('button', { name: 'Show yesterday' }).click();
  await capture('today-yesterday', { isFullLength: true });
});

scene('Today, twins', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'pro' });
  await expect(page.getByText('Timeline')).toBeVisible();
  await capture('today-twins', { ...ALL_SIZES, isFullLength: true });

  await page.getByRole('button', { name: /Switch baby/ }).click();
  await expect(page.getByRole('heading', { name: 'Switch baby' })).toBeVisible();
  await capture('today-baby-switcher');
});

scene('Today, saved offline', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/symptom' });
  await page.getByRole('radio', { name: 'Fussiness' }).click();
  await page.getByRole('radio', { name: '4, Strong' }).click();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Save for Nora' }).click();
  await expect(page.getByText('Not synced')).toBeVisible();
  await capture('today-not-synced');
});

scene('unknown link', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/unknown' });
  await expect(page.getByRole('button', { name: 'Open Milktrail' })).toBeVisible();
  await capture('not-found');
});

scene('crash', async ({ page, phone, capture }) => {
  // Today formats its date while it renders, so this makes that render throw.
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get: () => {
        throw new Error('Intl.DateTimeFormat.format failed');
      },
    });
  });
  await phone.openApp();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('crash', { variants: ['small'] });
});
