import { execFileSync } from 'node:child_process';

import { expect, test } from './support';

const REPLY = "Allow the camera in your phone's Settings.";

test('a reply from the database console appears on the open ticket', async ({ page, api, server, openApp }) => {
  await openApp(page, { user: await api.signUpClient() });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Support & Legal/ }).click();
  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Camera');
  await page.getByRole('textbox', { name: 'Message' }).fill('My camera stays off.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Our reply will appear here.')).toBeVisible();

  execFileSync('psql', [server.databaseUrl, '--set=ON_ERROR_STOP=1', `--set=reply=${REPLY}`], {
    input: "UPDATE support_tickets SET reply = :'reply';",
  });

  await expect(page.getByText(REPLY, { exact: true })).toBeVisible();
});
