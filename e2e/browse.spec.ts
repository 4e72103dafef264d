import { readFileSync } from 'node:fs';
import { aMedia, aMoment } from '@test/records';
import { checkScreen, LOOKS } from './support/looks';
import { sampleWeek, VIDEO } from './support/sample-week';
import { expect, test } from './support/test';

test('acceptance 9: a transcript is found with the network off', async ({
  app,
  context,
}) => {
  const week = sampleWeek();
  week.moments[2]!.transcript = 'A long walk on the beach';
  await app.start({ ...week, path: '/search' });
  await expect(app.field('Search')).toBeVisible();
  await context.setOffline(true);
  await app.field('Search').fill('tito jokes');
  await expect(app.text('One word at a time')).toBeVisible();
  await expect(app.text('With · Enrique (Tito)')).toBeVisible();
  await app.field('Search').fill('beach');
  await app.link('Transcript · A long walk on the beach').click();
  await app.tap('Play recording');
  await expect(app.text(/^0:0[12] \//)).toBeVisible();
});

test('a moment is marked, moved to another week and deleted', async ({
  app,
}) => {
  await app.start({ ...sampleWeek(), path: '/moment/hill' });
  const stored = async () =>
    (await app.stored()).moments.find(({ id }) => id === 'hill');
  await app.tap('View photo full screen');
  await app.tap('Close');
  await app.checkbox('Hardest').click();
  await app.tap('Change date and time');
  await app.page.locator('input[type=datetime-local]').fill('2026-12-24T19:30');
  await app.tap('Save');
  await expect(app.text('Thursday, December 24, 2026')).toBeVisible();
  expect(await stored()).toMatchObject({
    marker: 'hardest',
    personIds: ['sam'],
  });
  await app.page.goto('/look-back');
  await app.link('Dec 21 – Dec 27').click();
  await app.link('Up the hill').click();
  await app.tap('Delete moment');
  await app.tap('Delete');
  await expect(app.text('No moments from this time')).toBeVisible();
  expect(await stored()).toBeUndefined();
});

test('a video plays, and stops under another screen', async ({ app }) => {
  const media = [
    aMedia({
      id: 'v',
      momentId: 'm',
      type: 'video',
      localPath: 'media/v.webm',
    }),
  ];
  await app.start({
    moments: [aMoment({ id: 'm', kind: 'video', media, personIds: ['sam'] })],
    people: sampleWeek().people,
    files: { 'media/v.webm': readFileSync(VIDEO) },
    path: '/moment/m',
  });
  const video = app.page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => {
    element.loop = true;
    return element.play();
  });
  await expect(video).not.toHaveJSProperty('currentTime', 0);
  await app.tap('Sam');
  await expect(video.first()).toHaveJSProperty('paused', true);
});

for (const [weekStart, week] of [
  ['mon', 'Dec 28 – Jan 3'],
  ['sun', 'Jan 3 – Jan 9'],
] as const) {
  test(`a Sunday belongs to ${week} when weeks start on ${weekStart}`, async ({
    app,
  }) => {
    const moments = [
      aMoment({
        id: 'm',
        note: 'Rest',
        createdAt: '2027-01-03T23:30:00-06:00',
      }),
    ];
    await app.start({ moments, settings: { weekStart }, path: '/look-back' });
    await expect(app.link(week)).toContainText('1 moment');
    await app.tab('Month').click();
    await app.link('Sunday, January 3, 1 moment').click();
    await expect(app.link('Week Story')).toHaveAttribute(
      'href',
      weekStart === 'mon' ? '/story/2026-W53' : '/story/2027-W01'
    );
  });
}

for (const { name, theme, language, width, height } of LOOKS.slice(0, 2)) {
  test(`browsing looks right in ${name}`, async ({ app, page }) => {
    test.slow();
    const en = language === 'en';
    const week = sampleWeek(language);
    week.moments[4]!.place = week.moments[0]!.place;
    await page.setViewportSize({ width, height });
    await app.start({
      ...week,
      settings: { theme, language },
      path: '/look-back',
    });
    await app.tab(en ? 'Month' : 'Mes').click();
    await checkScreen(page, `browse-month-${name}`);
    await app.tab(en ? 'Year' : 'Año').click();
    await checkScreen(page, `browse-year-${name}`);
    await app.tab(en ? 'Search' : 'Buscar').click();
    await page.getByRole('textbox').fill('sa');
    await expect(app.link(/ · Sam/).first()).toBeVisible();
    await checkScreen(page, `browse-search-${name}`);
    await page
      .locator('a[href="/moment/hill"]')
      .filter({ visible: true })
      .click();
    await app.tap(en ? 'Show on map' : 'Ver en el mapa');
    await checkScreen(page, `browse-moment-${name}`);
  });
}
