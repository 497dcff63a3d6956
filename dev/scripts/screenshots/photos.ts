import { expect, scene } from '../../../e2e/harness/screenshots';

scene('symptom photos', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo' });
  await page.getByRole('button', { name: 'Show yesterday' }).click();
  await page.getByRole('button', { name: /Rash.*2 photos/ }).click();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeVisible();
  await capture('photos-attached', { isFullLength: true });

  await page.getByRole('button', { name: 'View photo 1' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  await capture('photos-viewer');
});

scene('a photo that is not downloaded', async ({ page, phone, capture }) => {
  await phone.openApp({ account: 'demo' });
  await page.getByRole('button', { name: 'Show yesterday' }).click();
  await phone.goOffline();
  await page.getByRole('button', { name: /Rash.*2 photos/ }).click();
  await page.getByRole('button', { name: 'View photo 1' }).click();
  await expect(page.getByText('This photo isn’t on this phone yet')).toBeVisible();
  await capture('photos-unavailable');
});

scene('a file that is no image', async ({ page, phone, capture }) => {
  await phone.openApp({ route: '/symptom' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(page.getByText('Couldn’t add that file')).toBeVisible();
  await capture('photos-refused', { isFullLength: true });
});

scene('photo permissions denied', async ({ page, phone, capture }) => {
  // In a browser the picker always grants permission, so the served copy of `pickImages` refuses.
  await page.route('**/_expo/static/js/**', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replace('if (!permission.granted) return null;', 'return null;');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  await phone.openApp({ route: '/symptom' });

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('photos-camera-denied', { isFullLength: true });

  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await capture('photos-library-denied', { variants: ['small'], isFullLength: true });
});
