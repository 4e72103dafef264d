import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Every screen is checked in each of these. */
export const LOOKS = [
  {
    name: 'light-en-360',
    theme: 'light',
    language: 'en',
    width: 360,
    height: 740,
  },
  {
    name: 'dark-es-360',
    theme: 'dark',
    language: 'es',
    width: 360,
    height: 740,
  },
  {
    name: 'light-es-1280',
    theme: 'light',
    language: 'es',
    width: 1280,
    height: 800,
  },
  {
    name: 'dark-en-1280',
    theme: 'dark',
    language: 'en',
    width: 1280,
    height: 800,
  },
] as const;

/** Fails on serious accessibility faults, raw translation keys and sideways overflow. */
export async function checkScreen(page: Page, name: string) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finite = document
      .getAnimations()
      .filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map((each) => each.finished));
  });
  await page.screenshot({ path: `.cache/screens/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(serious, name).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), name)
    .not.toMatch(
      /\{\{|\b(archive|capture|common|diagnostics|home|journal|lock|lookBack|mentions|moment|people|search|settings|shortcuts|story|sync)\.[a-z]\w*[A-Z.]\w/
    );
  expect
    .soft(
      await page.evaluate(
        () => document.documentElement.scrollWidth - innerWidth
      ),
      name
    )
    .toBe(0);
}
