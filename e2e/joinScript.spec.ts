import { expect, test, type Page } from '@playwright/test';

import { JOIN_SCRIPT } from '../src/screens/VideoRoomScreen/joinScript';

// The elements of Galene's page that the script uses. Each submit appends the chosen media option to the output.
const GALENE_PAGE = `
  <div id="login-container" class="invisible">
    <form onsubmit="event.preventDefault(); submissions.value += '[' + this.media.value + ']'">
      <div id="userform"></div>
      <input type="radio" name="media" value="none" checked />
      <input type="radio" name="media" value="both" id="presentboth" />
      <input type="submit" id="connectbutton" />
    </form>
  </div>
  <output id="submissions"></output>
`;

function setInvisible(page: Page, selector: string, isInvisible: boolean) {
  return page.locator(selector).evaluate((element, force) => element.classList.toggle('invisible', force), isInvisible);
}

async function acceptToken(page: Page) {
  await setInvisible(page, '#userform', true);
  await setInvisible(page, '#login-container', false);
}

test.beforeEach(({ page }) => page.setContent(GALENE_PAGE));

test('joins with camera and microphone once the page accepts the token', async ({ page }) => {
  await page.evaluate(JOIN_SCRIPT);

  await acceptToken(page);

  await expect(page.locator('output')).toHaveText('[both]');
});

test('joins a page that accepted the token before the script ran', async ({ page }) => {
  await acceptToken(page);

  await page.evaluate(JOIN_SCRIPT);

  await expect(page.locator('output')).toHaveText('[both]');
});

test('does not submit a form that asks for a username', async ({ page }) => {
  await page.evaluate(JOIN_SCRIPT);

  await setInvisible(page, '#login-container', false);

  await expect(page.locator('output')).toHaveText('');
});

test('does not rejoin after the user hangs up', async ({ page }) => {
  await page.evaluate(JOIN_SCRIPT);
  await acceptToken(page);

  await setInvisible(page, '#login-container', true);
  await setInvisible(page, '#login-container', false);

  await expect(page.locator('output')).toHaveText('[both]');
});

test('leaves the form usable when an element is missing', async ({ page }) => {
  await page.locator('#presentboth').evaluate((element) => element.remove());
  await acceptToken(page);
  await page.evaluate(JOIN_SCRIPT);

  await page.locator('#connectbutton').click();

  await expect(page.locator('output')).toHaveText('[none]');
});
