import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/project';
import { test } from './fixtures';

export { expect } from './fixtures';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/screenshots');
const MAX_HEIGHT_PX = 6000;
const MAX_ATTEMPT_COUNT = 8;

const DEFAULT_VARIANT = {
  colorScheme: 'light' as 'light' | 'dark',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

const VARIANTS = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' as const },
  small: {
    ...DEFAULT_VARIANT,
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  'large-text': { ...DEFAULT_VARIANT, fontScale: 1.5 },
};

type Variant = typeof DEFAULT_VARIANT;
type VariantName = keyof typeof VARIANTS;

interface CaptureOptions {
  /** Variants to write besides light and dark. `ALL_VARIANTS=1` writes them for every capture. */
  variants?: VariantName[];
  /** Extends the viewport until the screen no longer scrolls. */
  isFullLength?: boolean;
}

/** Runs in the page. Scales text only, as a phone's font size setting does. */
function scaleText(fontScale: number): void {
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`;
  });
  document.head.insertAdjacentHTML('beforeend', `<style id="font-scale">${rules.join('')}</style>`);
}

/** Runs in the page. The largest height that a visible scroll view hides. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await waitForFrames(page);
  // The safe-area provider learns of new insets at the end of a CSS transition.
  await page.evaluate(() => {
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    transitions.forEach((transition) => transition.finish());
  });
  await page.evaluate(scaleText, variant.fontScale);
  await waitForFrames(page);
}

/** Repeats, because a virtualized list renders more rows as the viewport grows. */
async function extendViewport(page: Page, { viewport, fontScale }: Variant): Promise<void> {
  let { height } = viewport;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && height < MAX_HEIGHT_PX; attempt += 1) {
    const overflow = await page.evaluate(measureOverflow);
    if (overflow === 0) return;
    height = Math.min(MAX_HEIGHT_PX, height + overflow);
    await page.setViewportSize({ width: viewport.width, height });
    await waitForFrames(page);
    await page.evaluate(scaleText, fontScale);
  }
}

/** Waits for two identical frames; an endless animation yields its last frame. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** `test` with `capture(name)`, which writes output/screenshots/<variant>/<name>.png. */
export const scene = test.extend<{ capture: Capture }>({
  capture: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await applyVariant(page, session, DEFAULT_VARIANT);

    await provide(async (name, { variants = [], isFullLength = false } = {}) => {
      const variantNames = ['light', 'dark', ...variants];
      await page.mouse.move(0, 0);
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        if (!variantNames.includes(variantName) && !process.env.ALL_VARIANTS) continue;
        await applyVariant(page, session, variant);
        if (isFullLength) await extendViewport(page, variant);
        const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, await takeStableScreenshot(page));
      }
      await applyVariant(page, session, DEFAULT_VARIANT);
    });
  },
});
