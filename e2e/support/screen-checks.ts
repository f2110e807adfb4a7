import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** Text on the screen in view. Screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

const settle = (page: Page) =>
  page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ]),
  );

export async function expectAccessible(page: Page) {
  await settle(page);
  // react-native-web gives a modal its role only after it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  // Legacy mode needs no second page, and differs only for frames, of which the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`)).toEqual(
    [],
  );
}

/** Asserts that axe finds nothing. Given SCREENSHOT_DIR, also saves the screen in light, in dark and at 320 px. */
export async function checkScreen(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  const viewport = page.viewportSize();
  if (folder && viewport) {
    const save = async (look: string) => {
      await page.waitForTimeout(300);
      await page.screenshot({ path: join(folder, `${name}-${look}.png`) });
    };
    await save('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await save('dark');
    await expectAccessible(page);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 640 });
    await save('narrow');
    await page.setViewportSize(viewport);
  }
  await expectAccessible(page);
}
