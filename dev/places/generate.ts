// Writes made-up places as osmium would, to measure the importer: tsx dev/places/generate.ts COUNT
import { pipeline } from 'node:stream/promises';

const KINDS = ['cafe', 'bar', 'pharmacy', 'school', 'bank', 'library', 'restaurant', 'fast_food'];
const SYLLABLES = [...'bcdfglmnprstvz'].flatMap(first => [...'aeiou'].map(vowel => first + vowel));

let seed = 1;
const random = () => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff;
const pick = (choices: string[]) => choices[Math.floor(random() * choices.length)];
const word = () => [pick(SYLLABLES), pick(SYLLABLES), pick(SYLLABLES)].join('');
const near = (degrees: number) => Number((degrees + random() * 4 - 2).toFixed(7));

function* lines(count: number) {
  for (let id = 1; id <= count; id++) {
    const amenity = pick(KINDS);
    const tags = { name: `${amenity} ${word()} ${word()}`, amenity, 'addr:street': word() };
    const feature = {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [near(-56), near(-33)] },
      properties: { '@type': 'node', '@id': id, ...tags },
    };
    yield `\u001e${JSON.stringify(feature)}\n`;
  }
}

await pipeline(lines(Number(process.argv[2])), process.stdout);
