import type { Page } from '@playwright/test';

/** Renders `text` as a printed label, and chooses that image in the open scanner's library. */
export async function chooseLabelPhoto(page: Page, text: string): Promise<void> {
  const dataUrl = await page.evaluate((labelText) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1100, height: 420 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    context.fillStyle = '#F1E9D8';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.rotate(0.015);
    context.fillStyle = '#33261C';
    context.font = '36px sans-serif';
    labelText.split('\n').forEach((line, index) => context.fillText(line, 40, 80 + index * 60));
    return canvas.toDataURL('image/jpeg', 0.7);
  }, text);
  const buffer = Buffer.from(await (await fetch(dataUrl)).arrayBuffer());

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
}
