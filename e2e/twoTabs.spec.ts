import type { Page } from '@playwright/test';
import { PIN_HEAD_PX } from './support/phoneMap';
import { signUp } from './support/signIn';
import { expect, test } from './support/test';
import type { TestServer } from './support/testServer';

test.use({ streets: true, viewport: { width: 1280, height: 900 } });

async function openTab(page: Page, server: TestServer, name: string) {
  await page.goto(server.url);
  const app = page.frameLocator('iframe');
  const byId = (testId: string) => app.getByTestId(testId).filter({ visible: true });
  await signUp({ byId }, server, name, async () => {
    const texts = page.getByRole('region', { name: 'Text messages' }).getByRole('listitem');
    return /\d{6}/.exec(await texts.filter({ hasText: `To ${name}` }).innerText())![0];
  });

  async function choosePlace(place: string) {
    await byId('place-search-input').fill(place);
    await byId('place-row').filter({ hasText: place }).first().click();
  }
  async function tapOnlyPin() {
    const pins = async () =>
      (await app.locator('body').evaluate(() => window.simulator.drawnPoints())).filter(
        ({ overlay }) => overlay === 'pins',
      );
    await expect.poll(pins).toHaveLength(1);
    const [{ x, y }] = await pins();
    await app.locator('body').click({ position: { x, y: y - PIN_HEAD_PX } });
  }
  return { page, byId, choosePlace, tapOnlyPin };
}

test('two tabs are two people: one asks, the other answers live from the place, and is tipped', async ({
  context,
  server,
}) => {
  const ana = await openTab(await context.newPage(), server, 'Ana');
  const bruno = await openTab(await context.newPage(), server, 'Bruno');

  await test.step('Bruno is 2 km from the museum', async () => {
    await bruno.page.getByLabel('Stand at a place').fill('museo figari');
    await bruno.page.getByRole('button', { name: 'Museo Figari' }).click();
    await bruno.page.getByRole('button', { name: '2 km away' }).click();
  });

  await test.step('Ana asks for a live answer', async () => {
    await ana.byId('map-add-button').click();
    await ana.byId('map-new-question-button').click();
    await ana.byId('compose-place-button').click();
    await ana.choosePlace('Museo Figari');
    await ana.byId('compose-body-input').fill('Is there a line to get in?');
    await ana.byId('compose-live-switch').click();
    await ana.byId('compose-post-button').click();
    await expect(ana.byId('detail-headline-text')).toHaveText('Is there a line to get in?');
  });

  await test.step('Bruno sees it, and can answer only once he is there', async () => {
    await bruno.tapOnlyPin();
    await bruno.byId('map-preview-card').getByText('Is there a line to get in?').click();
    await expect(bruno.byId('answer-presence-notice')).toContainText(
      'You need to be at this place',
    );

    await bruno.page.getByRole('button', { name: '100 m away' }).click();
    await bruno.byId('answer-camera-button').click();
    await bruno.byId('camera-shutter-button').click();
    await expect(bruno.byId('photo-draft-tile')).toHaveCount(1);
    await bruno.byId('answer-body-input').fill('Just three people.');
    await bruno.byId('answer-send-button').click();
  });

  await test.step('Ana sees the answer arrive, and tips it', async () => {
    await expect(ana.byId('answer-row')).toContainText('Just three people.');
    await expect(ana.byId('answer-live-badge')).toBeVisible();
    await expect(ana.byId('answer-row').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await ana.byId('answer-tip-button').click();
    await expect(bruno.byId('answer-tipped-badge')).toBeVisible();
  });

  await test.step('after a reload, each tab is still its own person', async () => {
    for (const [name, tab] of Object.entries({ Bruno: bruno, Ana: ana })) {
      await tab.page.reload();
      await tab.byId('tabs-profile-button').click();
      await expect(tab.byId('profile-name-text')).toHaveText(name);
    }
    await expect(bruno.byId('profile-points-row')).toContainText('14');
  });
});
