import type { Page } from '@playwright/test';

/** From Search, through the dietitian's profile. */
export async function openBooking(page: Page, dietitianName = 'Elif Aydın') {
  await page.getByRole('button', { name: new RegExp(`^${dietitianName}`) }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
}

export function locateSlots(page: Page) {
  return page.getByRole('radio', { name: /^\d\d:\d\d$/ });
}

export function locateDietitianCards(page: Page) {
  return page.getByRole('button').filter({ hasText: /\d+ min/ });
}
