import { INK, strokes, svg, TURQUOISE, WHITE } from './svg';

const TEARDROP = 'M18 43C14 38 2 28.5 2 17.5A16 16 0 0 1 34 17.5C34 28.5 22 38 18 43Z';

// In a 24 square. The megaphone and calendar are Lucide's, which the screens show for the same kinds.
const GLYPHS = {
  question: `<path stroke-width="3.2" d="M6.5 7.5A5.5 5 0 0 1 17.5 7.7C17.5 12 12 12 12 15.5M12 21.5v.01"/>`,
  psa: `<path d="M11 6a13 13 0 0 0 8.4-2.8A1 1 0 0 1 21 4v12a1 1 0 0 1-1.6.8A13 13 0 0 0 11 14H5a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2z"/>
        <path d="M6 14a12 12 0 0 0 2.4 7.2 2 2 0 0 0 3.2-2.4A8 8 0 0 1 10 14M8 6v8"/>`,
  event: `<rect x="3" y="3" width="18" height="18" rx="2"/>
          <path d="M8 2v3M16 2v3M3 9h18M8 13h.01M12 13h.01M16 13h.01M8 17h.01M12 17h.01M16 17h.01"/>`,
  dot: '<path stroke-width="14" d="M12 12h.01"/>',
};

const pin = (glyph: keyof typeof GLYPHS, fill: string, ink: string, outline = WHITE) =>
  svg(
    36,
    44,
    `<path d="${TEARDROP}" fill="${fill}" stroke="${outline}" stroke-width="2" stroke-linejoin="round"/>
     <g transform="translate(18 17.5) scale(0.8) translate(-12 -12)">
       ${strokes(ink, 2.3, GLYPHS[glyph])}
     </g>`,
  );

export const PINS = {
  'question-light': pin('question', '#1F6FE0', WHITE),
  'question-dark': pin('question', '#4C87F8', INK),
  'psa-light': pin('psa', '#05602F', WHITE),
  'psa-dark': pin('psa', '#367C14', WHITE),
  'event-light': pin('event', '#D66B00', WHITE),
  'event-dark': pin('event', '#FFA659', INK),
  dropped: pin('dot', TURQUOISE, INK, INK),
};
