import { circle, cycle, line, placed, rect, repeat, shape } from './shapes';

// Each part stands on its origin, and rises towards negative y.

const WALLS = ['#E9B384', '#F3E2C0', '#A9C7C1', '#DE9A88', '#EBCB8B', '#BFC3DA'];
const CLOTH = ['#C8553D', '#20808D', '#E9A23B', '#4F5D9A', '#5B8C5A', '#B45C8C', '#F2EDE4'];
const SKIN = ['#E9B893', '#A9714B', '#F2CDB0', '#7A4E33', '#D29C72'];
const HAIR = ['#2E2420', '#6B4226', '#1C1A1F', '#B9B4AE'];
const IRON = '#2F3640';
const TRIM = '#FFF8EC';
const SHADE = '#00000022';
const GLOW = '#FFD98A';

export const HOUSE_WIDTH = 440;

const balconyWindow = (glass: string) => [
  rect(-8, -158, 86, 158, TRIM, 8),
  rect(0, -148, 70, 148, glass, 4),
  line('M35-148V0M0-108H70', TRIM, 4),
  rect(-16, 0, 102, 12, TRIM),
  rect(-12, 12, 94, 8, SHADE),
  line(`M-12-48H82${repeat(9, bar => `M${bar * 11.75 - 12}-48V0`)}`, IRON, 3),
];

const awning = (width: number, color: string) =>
  repeat(width / 40, stripe =>
    shape(`M${stripe * 40} 0h40v56a20 20 0 0 1-40 0z`, stripe % 2 ? TRIM : color),
  ) + rect(0, 0, width, 12, SHADE);

export function house(variant: number, lit: boolean) {
  const floors = cycle([2, 1, 2, 2, 1], variant);
  const height = 390 + floors * 215;
  const glass = (pane: number) => (lit && (pane + variant) % 3 ? GLOW : '#5C7C93');
  return [
    rect(0, -height, HOUSE_WIDTH, height, cycle(WALLS, variant)),
    rect(HOUSE_WIDTH - 12, -height, 12, height, SHADE),
    rect(-8, -height - 10, HOUSE_WIDTH + 16, 26, TRIM, 4),
    repeat(14, tooth => rect(14 + tooth * 30, -height + 16, 16, 14, TRIM)),
    repeat(floors * 3, pane =>
      placed(
        52 + (pane % 3) * 130,
        -375 - Math.floor(pane / 3) * 215,
        1,
        ...balconyWindow(glass(pane)),
      ),
    ),
    rect(0, -36, HOUSE_WIDTH, 36, SHADE),
    rect(46, -250, 224, 196, IRON, 6),
    rect(56, -240, 204, 176, lit ? GLOW : '#9CC0CF'),
    repeat(5, jar =>
      rect(
        68 + jar * 38,
        -106 - (jar % 2) * 14,
        26,
        42 + (jar % 2) * 14,
        cycle(CLOTH, jar + variant),
        6,
      ),
    ),
    rect(292, -250, 100, 250, '#6A4632', 6),
    rect(308, -230, 68, 120, lit ? GLOW : '#9CC0CF', 4),
    placed(40, -310, 1, awning(360, cycle(CLOTH.slice(0, 5), variant))),
  ].join('');
}

export function person(variant: number) {
  const [coat, skin] = [cycle(CLOTH, variant * 3), cycle(SKIN, variant)];
  return [
    rect(-46, -8, 92, 18, SHADE, 9),
    line('M-14-104-17-10M14-104 18-10', cycle(['#33415C', '#4A4238', '#5A7294'], variant), 24),
    variant % 2 ? rect(-31, -252, 58, 66, cycle(HAIR, variant), 24) : '',
    rect(-34, -200, 68, 112, coat, 24),
    line('M-32-180-44-116M32-180 44-116', coat, 19),
    circle(-45, -104, 9, skin),
    circle(45, -104, 9, skin),
    circle(-2, -236, 28, cycle(HAIR, variant)),
    circle(3, -226, 24, skin),
    variant % 3 ? '' : rect(28, -98, 42, 48, '#E8D8B8', 6),
  ].join('');
}

export const palm = () =>
  line('M0 0Q18-300 0-600', '#8A6A4C', 28) +
  repeat(9, frond => {
    const reach = (frond - 4) * 52;
    const droop = Math.abs(frond - 4) ** 2 * 15 - 165;
    return shape(
      `M0-600q${reach * 0.3 - 14} ${droop / 2 - 100} ${reach} ${droop}Q${reach * 0.6 + 14} ${droop / 2 - 610} 0-600`,
      frond % 2 ? '#3F7D4E' : '#58995D',
    );
  });

export const lamp = (lit: boolean) =>
  (lit ? circle(0, -450, 80, '#FFD98A33') : '') +
  line('M0 0V-410', IRON, 12) +
  rect(-16, -70, 32, 76, IRON, 6) +
  shape('M-18-412-30-478H30L18-412z', lit ? GLOW : TRIM) +
  shape('M-38-476 0-508 38-476z', IRON);

export const cloud = () =>
  rect(0, -56, 280, 56, '#FFF', 28) + circle(100, -60, 52, '#FFF') + circle(176, -52, 40, '#FFF');

export const roadworks = () =>
  line('M40 0V-150M300 0V-150', IRON, 12) +
  rect(0, -170, 340, 60, TRIM, 6) +
  repeat(4, band => shape(`M${12 + band * 80}-110l36-60h40l-36 60z`, '#E8622C')) +
  repeat(3, cone =>
    placed(
      cycle([-130, 450, 600], cone),
      cone * 14,
      1,
      shape('M-36 0-9-120H9L36 0z', '#E8622C'),
      shape('M-25-48-18-78H18L25-48z', TRIM),
      rect(-50, -6, 100, 14, IRON, 5),
    ),
  );

export const stall = (variant: number) =>
  placed(140, -20, 0.85, person(variant + 4)) +
  line('M14 0V-290M266 0V-290', '#6A4632', 10) +
  repeat(8, fruit =>
    circle(
      35 + fruit * 30,
      -112,
      18,
      cycle(['#E8622C', '#F2C14E', '#7FB069'], (fruit >> 1) + variant),
    ),
  ) +
  rect(0, -108, 280, 108, '#A9774F', 6) +
  line('M8-72H272M8-36H272', SHADE, 4) +
  placed(0, -330, 1, awning(280, cycle(CLOTH, variant)));

export const stringLights = () =>
  line('M0 0Q400 180 800 0', IRON, 3) +
  repeat(11, bulb => {
    const along = (bulb + 0.5) / 11;
    const [x, y] = [along * 800, 360 * along * (1 - along) + 12];
    return circle(x, y, 26, '#FFD98A44') + circle(x, y, 11, '#FFEDBE');
  });
