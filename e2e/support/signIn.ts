import { expect } from '@playwright/test';
import { digitsOf } from '../../dev/demo/testLogins';
import type { Phone } from './phone';
import type { TestServer } from './testServer';

/** Takes a new account from the sign-in screen to the map. */
export async function signUp(
  { byId }: Pick<Phone, 'byId'>,
  server: TestServer,
  name: string,
  readCode = () => server.inbox.waitForCode(digitsOf(server.loginOf(name).number)),
) {
  await byId('signin-number-input').fill(server.loginOf(name).number);
  await byId('signin-send-button').click();
  await byId('code-input').fill(await readCode());
  await byId('name-input').fill(name);
  await byId('name-save-button').click();
  await expect(byId('map-screen')).toBeVisible();
}
