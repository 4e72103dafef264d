import { aMoment, aPerson } from '@test/records';
import { checkScreen, LOOKS } from './support/looks';
import { expect, test } from './support/test';

const people = [
  aPerson({ id: 'marta', name: 'Marta', nicknames: ['Sol'] }),
  aPerson({ id: 'enrique', name: 'Enrique', nicknames: ['Tito'] }),
  aPerson({ id: 'ruiz', name: 'Ana Ruiz' }),
  aPerson({ id: 'soto', name: 'Ana Soto' }),
];
const moments = [
  aMoment({ id: 'a', note: 'Marta called' }),
  aMoment({ id: 'b', note: 'lunch with marta', personIds: ['enrique'] }),
  aMoment({ id: 'c', transcript: 'Marta’s birthday' }),
  aMoment({ id: 'd', note: 'salió el sol' }),
  aMoment({
    id: 'e',
    note: 'dinner with Tito, Ana, Luis and Inés',
    personIds: ['enrique'],
    awaitsReview: true,
  }),
];

test('acceptance 7: untagged moments are tagged in bulk', async ({ app }) => {
  await app.start({ people, moments, path: '/people' });
  await app.link('Marta').click();
  const likely = app.page.getByRole('group', {
    name: 'Possible untagged moments',
  });
  await likely.getByRole('button', { name: 'Select all' }).click();
  await likely.getByRole('button', { name: 'Tag selected' }).click();
  await expect(app.text(/^3 moments$/)).toBeVisible();
  await expect(app.button('Enrique')).toBeVisible();
  await app.checkbox(/salió el sol/).click();
  await app.tap('Dismiss selected');
  await expect(app.text('Less certain matches')).toBeHidden();
  const tagged = (await app.stored()).moments.filter((each) =>
    each.personIds.includes('marta')
  );
  expect(tagged.map(({ id }) => id).sort()).toEqual(['a', 'b', 'c']);
});

test('a waiting review saves each kind of answer', async ({ app }) => {
  await app.start({ people, moments });
  await app.tap('Review names');
  await app.checkbox(/^Enrique/).uncheck();
  await app.page.getByRole('radio', { name: 'Ana Soto' }).click();
  await app.checkbox(/Luis.*Add as person/).click();
  await app.tap('Confirm');
  await expect(app.button('Confirm')).toBeHidden();
  await expect(app.text('names to check')).toBeHidden();
  const stored = await app.stored();
  expect(stored.moments.find(({ id }) => id === 'e')).toMatchObject({
    personIds: ['soto', stored.people.find(({ name }) => name === 'Luis')?.id],
    dismissedPersonIds: ['enrique'],
    declinedNames: ['Inés'],
  });
});

test('a person is added, edited and deleted', async ({ app }) => {
  await app.start({ moments, path: '/people' });
  await app.tap('Add person');
  await app.tap('Save');
  await expect(app.text('Enter a name of 1 to 60')).toBeVisible();
  await app.field('Name').fill('Marta');
  await app.tap('Close');
  await expect(app.button('Discard')).toBeVisible();
  await app.tap('Save');
  await app.link('Marta').click();
  await app.tap('Edit person');
  await app.field('Nicknames').fill('Tita,Mar ,');
  await app.tap('Save');
  await expect(app.text(/^Tita, Mar$/)).toBeVisible();
  await app.tap('Delete person');
  await app.tap('Delete');
  await expect(app.text('No people yet')).toBeVisible();
  expect((await app.stored()).moments).toHaveLength(moments.length);
});

for (const { name, theme, language, width, height } of LOOKS.slice(0, 2)) {
  test(`people screens in ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.start({ people, moments, settings: { theme, language } });
    await app.tap(/^(Review names|Revisar nombres)$/);
    await checkScreen(page, `mention-review-${name}`);
    await app.tap(/^(Close|Cerrar)$/);
    await page.getByRole('tab', { name: /People|Personas/ }).click();
    await expect(app.link('Ana Soto')).toBeVisible();
    await checkScreen(page, `people-${name}`);
    await app.link('Ana Soto').click();
    await expect(app.checkbox(/dinner/)).toBeVisible();
    await checkScreen(page, `person-${name}`);
    await app.tap(/^(Edit person|Editar persona)$/);
    await checkScreen(page, `person-form-${name}`);
  });
}
