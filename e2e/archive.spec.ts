import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import type { App } from './support/app';
import { checkScreen, LOOKS } from './support/looks';
import { sampleWeek } from './support/sample-week';
import { expect, test } from './support/test';

async function exportFrom(app: App) {
  const download = app.page.waitForEvent('download');
  await app.tap('Export');
  const path = await (await download).path();
  const zip = await JSZip.loadAsync(readFileSync(path), { checkCRC32: true });
  const files: Record<string, Buffer> = {};
  for (const [name, file] of Object.entries(zip.files)) {
    files[name] = await file.async('nodebuffer');
  }
  return { path, files };
}

async function restoreInto(app: App, path: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/^(Restore from export|Restaurar desde una exportación)$/);
  await (await chooser).setFiles(path);
}

test('acceptance 11: the export holds 2 moments and 2 media files, and comes back the same', async ({
  app,
  newApp,
}) => {
  const week = sampleWeek();
  const moments = week.moments.filter(({ media }) => media.length > 0);
  await app.start({ ...week, moments, path: '/settings' });
  const first = await exportFrom(app);
  const { 'moments.json': json, ...media } = first.files;
  expect(JSON.parse(String(json)).moments).toMatchObject([
    { id: 'hill', weekKey: '2027-W01', mediaIds: ['hills'] },
    { id: 'scan', weekKey: '2027-W01', mediaIds: ['voice'] },
  ]);
  expect(media).toEqual(week.files);

  const other = await newApp();
  await other.start({ path: '/settings' });
  await restoreInto(other, 'fixtures/media/hills.jpg');
  await expect(other.text(/not a journal export/)).toBeVisible();
  await restoreInto(other, first.path);
  await expect(other.text('Restored')).toBeVisible();
  await expect(other.text('2 moments came back.')).toBeVisible();
  await other.page.reload();
  expect((await exportFrom(other)).files).toEqual(first.files);
});

for (const { name, theme, language, width, height } of LOOKS.slice(0, 2)) {
  test(`a restore offers to bring back what was deleted, ${name}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.start({
      path: '/settings',
      now: '2027-01-07T12:00:00+01:00',
      settings: { theme, language },
      moments: [{ ...sampleWeek().moments[0]!, note: '', deleted: true }],
    });
    await restoreInto(app, 'fixtures/format-1/export.zip');
    const bringBack = app.button(/^(Bring back|Recuperar)$/);
    await bringBack.scrollIntoViewIfNeeded();
    await checkScreen(page, `archive-${name}`);
    await bringBack.click();
    await expect(app.text(/1 moment came back|recuperó 1/)).toBeVisible();
    expect((await app.stored()).moments).toHaveLength(5);
  });
}
