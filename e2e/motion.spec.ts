import { expect, test } from './support';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('with motion on, a sheet slides in and is removed after it slides out', async ({ page, api, openApp }) => {
  await openApp(page, { user: await api.signUpClient() });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await expect(page.getByRole('dialog', { name: 'Language' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
