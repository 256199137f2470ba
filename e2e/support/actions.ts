import { postLink, type PostKind } from '@askyonder/core';
import { expect } from '@playwright/test';
import { scenePhoto } from '../../dev/scenes/scenePhoto';
import type { Phone } from './phone';

export async function tap({ byId }: Phone, ...testIds: string[]) {
  for (const testId of testIds) await byId(testId).first().click();
}

export async function findPlace({ byId }: Phone, name: string) {
  await byId('place-search-input').fill(name);
  await byId('place-row').getByText(name, { exact: true }).first().click();
}

/** From the map to a composer with its place chosen. */
export async function compose(phone: Phone, kind: PostKind, place: string) {
  await tap(phone, 'map-add-button', `map-new-${kind}-button`, 'compose-place-button');
  await findPlace(phone, place);
  await expect(phone.byId('compose-place-button')).toHaveText(place);
}

/** `time` is on the phone's clock, as YYYY-MM-DDTHH:mm. */
export async function pickTime(phone: Phone, button: string, time: string) {
  await tap(phone, button);
  await phone.byId('date-picker-input').fill(time);
  await tap(phone, 'date-picker-confirm');
}

export const montevideoTime = (time: number) =>
  new Date(time)
    .toLocaleString('sv', { timeZone: 'America/Montevideo' })
    .replace(' ', 'T')
    .slice(0, 16);

export async function pickFromGallery(
  phone: Phone,
  jpegs: Buffer[],
  button = 'photo-gallery-button',
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await tap(phone, button);
  await (
    await chooser
  ).setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export const somePhotos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, variant) => scenePhoto({ sky: 'day', people: 2, variant })),
  );

export async function openPost(phone: Phone, { id }: { id: string }) {
  await phone.openLink(postLink(id));
  await expect(phone.byId('detail-headline-text')).toBeVisible();
}

export async function sendAnswer(phone: Phone, body: string) {
  await phone.byId('answer-body-input').fill(body);
  await tap(phone, 'answer-send-button');
}

export const openSettings = (phone: Phone) =>
  tap(phone, 'tabs-profile-button', 'profile-settings-button');

/** Waits until the server has answered the request that `act` causes. */
export async function untilSaved({ page }: Phone, path: string, act: () => Promise<unknown>) {
  const reply = page.waitForResponse(
    response => response.url().includes(path) && response.request().method() !== 'GET',
  );
  await act();
  expect((await reply).ok()).toBe(true);
}
