import { DAY, HOUR, polygonFromCorners, TEXT_LENGTHS } from '@askyonder/core';
import { randomUUID } from 'node:crypto';
import { pointAway } from '../../dev/map/pointAway';
import { scenePhoto } from '../../dev/scenes/scenePhoto';
import { fixAt, type Person, type TestServer } from '../support/testServer';

export type Texts = Record<keyof typeof TEXT_LENGTHS, string>;

/** In Spanish, like the city, so that any English on a screen is the app's own. */
export const ORDINARY_TEXTS: Texts = {
  displayName: 'Bruno',
  placeName: 'Rambla Sur',
  question: '¿Quedan entradas para la función de esta noche?',
  psa: 'Vereda cortada por obras. Conviene cruzar por la esquina.',
  eventTitle: 'Feria nocturna',
  eventDescription: 'Puestos de comida, libros y música en vivo.',
  answer: 'Sí, quedan unas veinte en la platea.',
};

export const LONGEST_TEXTS = Object.fromEntries(
  Object.entries(TEXT_LENGTHS).map(([field, { max }]) => [
    field,
    'W'.repeat(Math.min(30, max - 1)).padEnd(max - 1, ` ${ORDINARY_TEXTS[field]}`) + 'W',
  ]),
) as Texts;

/** One post of each kind and state around the home city, as `viewer` would come across them. */
export async function postEverything(server: TestServer, viewer: Person, texts: Texts) {
  const helper = await server.person('Bruno');
  const pest = await server.person('Carla');
  for (const person of [viewer, helper, pest]) {
    await person.patch('/me', { display_name: texts.displayName });
  }
  await viewer.put(`/users/${pest.me.id}/block`);

  const square = await server.place('Plaza Independencia');
  const theatre = await server.place('Teatro Solís');
  const corners = [0, 80, 170, 260].map(bearing =>
    pointAway(pointAway(square, 420, 160), 120, bearing),
  );
  const area = await helper.post('/places', {
    id: randomUUID(),
    name: texts.placeName,
    polygon: polygonFromCorners(corners),
  });
  const corner = await helper.post('/places', {
    id: randomUUID(),
    name: texts.placeName,
    ...pointAway(square, 110, 340),
  });
  await viewer.put(`/places/${area.id}/follow`);

  const jpeg = await scenePhoto({ sky: 'day', people: 3, variant: 1 });
  const photosBy = (person: Person, count: number) =>
    Promise.all(
      Array.from({ length: count }, () => person.uploadPhoto(jpeg, { capturedLive: true })),
    );
  const event = (startsIn: number) => ({
    kind: 'event',
    title: texts.eventTitle,
    body: texts.eventDescription,
    starts_at: new Date(server.clock.now() + startsIn).toISOString(),
  });

  const own = await viewer.postAt(theatre, { body: texts.question, live_only: true });
  await helper.answer(own, {
    body: texts.answer,
    fix: fixAt(theatre),
    photos: await photosBy(helper, 2),
  });
  const quick = await helper.postAt(corner, { quick_question: 'line' });
  await helper.answer(quick, { quick_answer: 'line_10', fix: fixAt(corner) });
  const drawn = await helper.postAt(area, { body: texts.question });
  const tipped = await viewer.answer(drawn, { body: texts.answer });
  await helper.post(`/answers/${tipped.id}/tip`);
  const psa = await helper.postAt(square, {
    kind: 'psa',
    psa_category: 'lost_found',
    body: texts.psa,
    photos: await photosBy(helper, 4),
  });
  await helper.postAt(theatre, event(-HOUR / 2));
  const upcoming = await helper.postAt(await server.place('Museo Figari'), event(3 * DAY));
  return { own, quick, drawn, psa, event: upcoming };
}

export type TourPosts = Awaited<ReturnType<typeof postEverything>>;
