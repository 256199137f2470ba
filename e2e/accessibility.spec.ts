import { AxeBuilder } from '@axe-core/playwright';
import { SMALL_AND_STILL } from './support/options';
import { expect, test } from './support/test';
import { LONGEST_TEXTS, ORDINARY_TEXTS, postEverything } from './tour/content';
import { doubleTextOn, overflowOn } from './tour/inspect';
import { tourEverything } from './tour/tour';

async function onEveryScreen(
  { server, phoneOf },
  { texts = ORDINARY_TEXTS, ...options },
  findProblems,
) {
  test.slow();
  const posts = await postEverything(server, await server.person('Ana'), texts);
  const phone = await phoneOf('Ana', { ...SMALL_AND_STILL, ...options });
  await tourEverything(phone, server, posts, texts, async screen => {
    expect.soft(await findProblems(phone.page), screen).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen, ${colorScheme}`, ({ server, phoneOf }) =>
    onEveryScreen({ server, phoneOf }, { colorScheme }, async page => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    }));
}

test('the longest allowed texts fit every screen', ({ server, phoneOf }) =>
  onEveryScreen({ server, phoneOf }, { texts: LONGEST_TEXTS }, overflowOn));

test('every screen can be used with text at 200%', ({ server, phoneOf }) =>
  onEveryScreen({ server, phoneOf }, {}, async page => {
    await doubleTextOn(page);
    return overflowOn(page);
  }));
