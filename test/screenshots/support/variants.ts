import type { Page } from 'playwright-core';

import { MAX_TAB_LABEL_SCALE } from '@/constants/tokens';

import { waitUntilSettled } from './wait-until-settled';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScalePercent: number;
}

const LIGHT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  textScalePercent: 100,
};

const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...LIGHT_VARIANT, name: 'small', viewport: { width: 320, height: 568 } },
  { ...LIGHT_VARIANT, name: 'large-text', textScalePercent: 200 },
];

/** Returns the variants with the given `names`, or all of them. */
export function selectVariants(names?: string[]): Variant[] {
  const allNames = VARIANTS.map((variant) => variant.name);
  return (names ?? allNames).map((name) => {
    const variant = VARIANTS[allNames.indexOf(name)];
    if (!variant)
      throw new Error(`--variant must be one of ${allNames.join(', ')}, received "${name}"`);
    return variant;
  });
}

async function applyVariant(page: Page, { colorScheme, viewport, textScalePercent }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((textSize) => {
    const { style } = document.documentElement;
    if (style.getPropertyValue('text-size-adjust') === textSize) return;
    style.setProperty('text-size-adjust', textSize);
    // On a resize, the dev entry reports this property as `fontScale`.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, `${textScalePercent}%`);
  // react-native-web ignores maxFontSizeMultiplier, which limits the tab labels on a phone.
  const tabScalePercent = Math.min(textScalePercent, MAX_TAB_LABEL_SCALE * 100);
  await page.addStyleTag({ content: `[role=tablist] { text-size-adjust: ${tabScalePercent}% }` });
  await waitUntilSettled(page);
}

/** Calls `inspectVariant` with the page settled in each variant, then restores the light one. */
export async function forEachVariant(
  page: Page,
  variants: Variant[],
  inspectVariant: (variant: Variant) => Promise<void>,
): Promise<void> {
  for (const variant of variants) {
    await applyVariant(page, variant);
    await inspectVariant(variant);
  }
  await applyVariant(page, LIGHT_VARIANT);
}
