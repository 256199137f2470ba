import { circle, line, placed, rect, repeat } from './shapes';
import {
  cloud,
  house,
  HOUSE_WIDTH,
  lamp,
  palm,
  person,
  roadworks,
  stall,
  stringLights,
} from './streetParts';

const SKIES = {
  day: { top: '#6DB8EC', horizon: '#E2F3FB', tint: '#00000000' },
  dusk: { top: '#45498A', horizon: '#FFB27D', tint: '#3A24552E' },
};

export interface Scene {
  sky: keyof typeof SKIES;
  people: number;
  /** Each number gives other houses and other passers-by. */
  variant: number;
  feature?: 'market' | 'roadworks';
}

const SIDE = 1600;
const PAVEMENT = 1090;
const KERB = 1290;

/** An old-town street as SVG, cropped to the size given. It stands in for photographs. */
export function streetScene(scene: Scene, { width, height }: { width: number; height: number }) {
  const { sky, people, variant, feature } = scene;
  const { top, horizon, tint } = SKIES[sky];
  const lit = sky === 'dusk';
  const market =
    repeat(2, span => placed(span * 800, 600, 1, stringLights())) +
    repeat(3, index => placed(290 + index * 370, 1170, 1, stall(variant + index)));

  const parts = [
    `<linearGradient id="sky" x2="0" y2="0.5"><stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>`,
    rect(0, 0, SIDE, SIDE, 'url(#sky)'),
    lit
      ? circle(1120, 150, 44, '#FFF3D6')
      : placed(300, 170, 1, cloud()) + placed(1020, 240, 0.7, cloud()),
    repeat(5, index => placed(index * HOUSE_WIDTH - 300, PAVEMENT, 1, house(variant + index, lit))),
    rect(0, PAVEMENT, SIDE, KERB - PAVEMENT, '#DAD2C4'),
    line(
      `M0 1150H${SIDE}M0 1218H${SIDE}${repeat(17, slab => `M${slab * 100} ${PAVEMENT}L${slab * 124 - 192} ${KERB}`)}`,
      '#C5BCAC',
      2,
    ),
    rect(0, KERB, SIDE, 24, '#B3AB9D'),
    rect(0, KERB + 24, SIDE, SIDE, '#666C75'),
    repeat(6, dash => rect(dash * 300 - 30, 1480, 160, 14, '#EFEBE0', 4)),
    rect(0, 0, SIDE, SIDE, tint),
    feature === 'market' ? market : '',
    placed(250, 1250, 1, palm()),
    placed(1330, 1260, 1, lamp(lit)),
    repeat(people, index =>
      placed(
        900 - index * 108 + people * 26 + ((index * 37) % 28),
        1200 + ((index * 23) % 50),
        0.92 + ((index + variant) % 3) * 0.06,
        person(variant + index),
      ),
    ),
    feature === 'roadworks' ? placed(520, 1340, 1, roadworks()) : '',
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${SIDE} ${SIDE}" preserveAspectRatio="xMidYMid slice">${parts.join('')}</svg>`;
}
