export const TURQUOISE = '#40E0D0';
export const INK = '#111827';
export const WHITE = '#FFFFFF';

export const svg = (width: number, height: number, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;

export const strokes = (color: string, width: number, content: string) =>
  `<g fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"
      stroke-linejoin="round">${content}</g>`;
