import { aMoment } from '@test/records';
import { readValues } from './support/browser-storage';
import { checkScreen, LOOKS } from './support/looks';
import { sampleWeek } from './support/sample-week';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install shows an empty week', async ({ app }) => {
  await app.install();
  await expect(app.text('Jan 4 – Jan 10 · 0 moments')).toBeVisible();
  await expect(app.text('Nothing here yet')).toBeVisible();
  await expect(app.link('Week Story')).toContainText('Not started');
});

test('the week start comes from the locale once, and can be changed', async ({
  newApp,
}) => {
  const app = await newApp({ locale: 'en-US' });
  await app.install();
  await expect(app.text('Jan 3 – Jan 9')).toBeVisible();
  await app.tap('Settings');
  await app.tap('Week starts on, Sunday');
  await app.page.getByRole('radio', { name: 'Monday' }).click();
  await expect(app.button('Week starts on, Monday')).toBeVisible();
  await app.page.goto('/');
  await expect(app.text('Jan 4 – Jan 10')).toBeVisible();
});

test('language and appearance change at once', async ({ app }) => {
  await app.start({ path: '/settings' });
  await app.tap('Language, System');
  await app.page.getByRole('radio', { name: 'Español' }).click();
  await app.tap('Apariencia, Sistema');
  await app.page.getByRole('radio', { name: 'Oscura' }).click();
  await expect(app.page.getByRole('main')).toHaveCSS(
    'background-color',
    'rgb(19, 21, 25)'
  );
  await app.tap('Atrás');
  await expect(app.text('4 ene – 10 ene · 0 momentos')).toBeVisible();
});

test('This Week rolls over at midnight without a restart', async ({ app }) => {
  await app.start({ ...sampleWeek(), now: '2027-01-10T23:50:00+01:00' });
  await expect(app.text('Jan 4 – Jan 10 · 5 moments')).toBeVisible();
  await app.page.clock.fastForward('11:00');
  await expect(app.text('Jan 11 – Jan 17 · 0 moments')).toBeVisible();
});

test('a damaged shard is reported and kept, and other weeks open', async ({
  app,
}) => {
  const damaged = { 'journal/2026-W52/0': '{"format":1,"value":[{"kind":"mom' };
  await app.start({
    moments: [aMoment({ id: 'a', note: 'Still here' })],
    values: damaged,
  });
  await expect(app.page.getByRole('alert')).toContainText(
    'Dec 21 – Dec 27, 2026'
  );
  await expect(app.text('Still here')).toBeVisible();
  expect(await readValues(app.page)).toMatchObject(damaged);
});

test('unreadable settings stop the launch and are left alone', async ({
  app,
}) => {
  await app.start({ ...sampleWeek(), values: { settings: '{"format":2}' } });
  await expect(app.text('The journal could not be opened')).toBeVisible();
  expect((await readValues(app.page)).settings).toBe('{"format":2}');
});

test('a second tab waits until the first is closed', async ({
  app,
  context,
}) => {
  await app.start(sampleWeek());
  await expect(app.text('5 moments')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('Your journal is open in another tab')
  ).toBeVisible();
  await app.page.close();
  await expect(second.getByText('5 moments')).toBeVisible();
});

for (const { name, theme, language, width, height } of LOOKS) {
  test(`the shell looks right: ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.start({
      ...sampleWeek(language),
      settings: { theme, language, onboarded: false },
    });
    await expect(app.button(/Get started|Empezar/)).toBeVisible();
    await checkScreen(page, `onboarding-${name}`);
    await app.tap(/Get started|Empezar/);
    await expect(page.locator('img[src^="blob:"]')).toBeVisible();
    await checkScreen(page, `this-week-${name}`);
    await app.tap(/^(Settings|Ajustes)$/);
    await expect(app.button(/^(Language|Idioma)/)).toBeVisible();
    await checkScreen(page, `settings-${name}`);
    await app.tap(/^(Language|Idioma)/);
    await checkScreen(page, `settings-sheet-${name}`);
  });
}
