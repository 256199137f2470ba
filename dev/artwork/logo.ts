import { INK, strokes, svg, TURQUOISE, WHITE } from './svg';

// A speech bubble whose tail is the tip of a map pin, standing on its spot. Drawn in a 100 square.
const BUBBLE =
  'M44 3H56A33 33 0 0 1 67 67.1Q65 67.8 63.8 69.5L52.9 84.6Q50 88.4 47.1 84.6L36.2 69.5Q35 67.8 33 67.1A33 33 0 0 1 44 3Z';
const QUESTION = '<path d="M38.5 28A11.6 10.8 0 0 1 61.6 28.5C61.6 37 50 37 50 44.5M50 57.5v.01"/>';
const SPOT = '<path d="M33.5 81.5C18 88.5 32 95 50 95S82 88.5 66.5 81.5"/>';

const shape = (color: string) => `<path d="${BUBBLE}" fill="${color}"/>${strokes(color, 5, SPOT)}`;
const question = (color: string) => strokes(color, 8, QUESTION);

export const MARK = shape(TURQUOISE) + question(INK);
export const INVERTED_MARK = shape(INK) + question(TURQUOISE);

/** For icons that the system tints, where only transparency counts. */
export const STENCIL_MARK = `
  <mask id="cut"><rect width="100" height="100" fill="white"/>${question('black')}</mask>
  <g mask="url(#cut)">${shape(WHITE)}</g>`;

/** Centres a mark in a square, of which it covers `share` of the height. */
export function framed(mark: string, share: number, background = 'none') {
  const margin = 50 * (1 - share);
  return svg(
    100,
    100,
    `<rect width="100" height="100" fill="${background}"/>
     <g transform="translate(${margin} ${margin}) scale(${share})">${mark}</g>`,
  );
}
