import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test, TEST_CODE } from './support';
import { fillProfile, signUpAsDietitian } from './support/onboarding';

const IMAGE_PATH = path.resolve(__dirname, '../android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png');

async function pickPhoto(page: Page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /(Add|Change) photo/ }).click();
  await (await fileChooser).setFiles(file);
}

test('a new dietitian publishes and is booked using only the app', async ({ page, api, openApp, openSecondApp }) => {
  await openApp(page);
  await signUpAsDietitian(page);
  await fillProfile(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: '60 min' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Publish profile' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);
  await page.getByRole('button', { name: 'Go to dashboard' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const clientPage = await openSecondApp({ user: await api.signUpClient('Deniz Yılmaz') });
  await clientPage.getByRole('button', { name: /Today 11:00/ }).click();
  await expect(clientPage.getByText('₺1,250.50').last()).toBeVisible();
  await clientPage.getByRole('button', { name: 'Request booking' }).click();

  await expect(
    page.getByRole('button', { name: 'Deniz Yılmaz, Monday 1 March, 11:00, Online, Pending' }),
  ).toBeVisible();
});

test('a file that is not an image is explained and leaves the old photo', async ({ page, openApp }) => {
  await openApp(page);
  await signUpAsDietitian(page);
  await pickPhoto(page, IMAGE_PATH);
  const photo = page.locator('img[src*="/files/photos/"]').last();
  const oldPhotoUrl = await photo.getAttribute('src');

  await pickPhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') });

  await expect(page.getByText('This file is not a readable photo')).toBeVisible();
  await expect(photo).toHaveAttribute('src', String(oldPhotoUrl));
});
