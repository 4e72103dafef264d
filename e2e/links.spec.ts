import { checkScreen, LOOKS } from './support/looks';
import { expect, test } from './support/test';

const TEXT = 'café & 50% #1 🎉 with Ana';

test('the inbox is drained at launch, past an unreadable entry', async ({
  app,
}) => {
  const entry = {
    format: 1,
    id: 'a',
    createdAt: '2027-01-05T08:00:00.000+01:00',
    text: TEXT,
  };
  await app.start({
    values: { 'inbox/0.json': '{', 'inbox/a.json': JSON.stringify(entry) },
  });
  await expect(app.text(TEXT)).toBeVisible();
  await app.tap('Discard');
  await expect(app.text('could not be read')).toHaveCount(0);
  expect((await app.stored()).moments).toHaveLength(1);
});

test('a link fills in the note and saves nothing', async ({ app }) => {
  await app.start({ path: `/capture/text?text=${encodeURIComponent(TEXT)}` });
  await expect(app.field('Note')).toHaveValue(TEXT);
  expect((await app.stored()).moments).toEqual([]);
});

test('a malformed link leads to This Week', async ({ app, page }) => {
  await app.start({ path: '/no/such/page' });
  await expect(app.button('Voice')).toBeVisible();
  await expect(page).toHaveURL('/');
});

for (const { name, theme, language, width, height } of LOOKS.slice(0, 2)) {
  test(`the Shortcuts page looks right: ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.start({ path: '/shortcuts', settings: { theme, language } });
    await expect(app.text(/Say to Siri|Dile a Siri/)).toBeVisible();
    await checkScreen(page, `shortcuts-${name}`);
  });
}
