import {
  createConfirmedAppointment,
  createPendingAppointment,
  createPublishedDietitian,
  expect,
  test as base,
  TEST_CODE,
} from './support';
import type { Session } from './support/api';

const test = base.extend<{ parties: { client: Session; dietitian: Session } }>({
  parties: async ({ api }, use) => {
    await use({ client: await api.signUpClient(), dietitian: await createPublishedDietitian(api) });
  },
});

async function openNextAppointment(page) {
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('button', { name: /Elif Aydın.*(Confirmed|Pending)/ }).click();
}

test('a client cancels after a phone verification', async ({ page, api, openApp, parties }) => {
  await createConfirmedAppointment(api, parties);
  await openApp(page, { user: parties.client });
  await openNextAppointment(page);

  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);

  await expect(page.getByText('You cancelled this appointment')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No upcoming appointments')).toBeVisible();
});

test('a client reschedules, and the appointment is pending again', async ({ page, api, openApp, parties }) => {
  const { id } = await createConfirmedAppointment(api, parties);
  await openApp(page, { user: parties.client });
  await openNextAppointment(page);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: '14:00' }).click();
  await page.getByRole('button', { name: 'Request new time' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);

  await expect(page.getByText('14:00 – 15:00')).toBeVisible();
  const moved = await api.request('GET', `/appointments/${id}`, { user: parties.dietitian });
  expect(moved.status).toBe('pending');
});

test('a confirmed request reveals the clinic address to the client', async ({
  page,
  api,
  openApp,
  openSecondApp,
  parties,
}) => {
  await createPendingAppointment(api, { ...parties, mode: 'in_person' });
  await openApp(page, { user: parties.client });
  await openNextAppointment(page);
  await expect(page.getByText('The clinic address appears once it is confirmed')).toBeVisible();
  const dietitianPage = await openSecondApp({ user: parties.dietitian });

  await dietitianPage.getByRole('button', { name: /Pending requests/ }).click();
  await dietitianPage.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect(dietitianPage.getByText('No pending requests')).toBeVisible();
  await expect(page.getByText(/Cemal Gürsel Cad\. No: 12/)).toBeVisible();
});

test('a dietitian books a follow-up from an appointment', async ({ page, api, openApp, parties }) => {
  await createConfirmedAppointment(api, { ...parties, start: '2027-03-01T10:00:00+03:00' });
  await openApp(page, { user: parties.dietitian });
  await page.getByRole('button', { name: /Deniz Yılmaz.*Confirmed/ }).click();

  await page.getByRole('button', { name: 'Book a follow-up' }).click();
  await page.getByRole('radio', { name: '15:00' }).click();
  await page.getByRole('button', { name: 'Book follow-up' }).click();

  await expect(page.getByText('15:00 – 16:00')).toBeVisible();
  const { items } = await api.request('GET', '/appointments?period=upcoming', { user: parties.client });
  expect(items.map(({ status }) => status)).toEqual(['confirmed', 'confirmed']);
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the detail shows Istanbul time and adds the local time', async ({ page, api, openApp, parties }) => {
    await createConfirmedAppointment(api, parties);
    await openApp(page, { user: parties.client });

    await openNextAppointment(page);

    await expect(page.getByText('10:00 – 11:00')).toBeVisible();
    await expect(page.getByText('1 Mar 23:00 in your phone’s time zone')).toBeVisible();
  });
});
