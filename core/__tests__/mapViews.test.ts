import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bboxSchema,
  boxContains,
  cellRoomsAt,
  cellRoomsCovering,
  roomSchema,
  wrapBox,
} from '../src';
import { anywhere, between, check } from './support';

test.each(['170,-10,-170,10', '170,-10,190,10', '-190, -10, -170, 10'])(
  'the view %s crosses 180°',
  text => {
    const box = bboxSchema.parse(text);
    expect([179.9, -179.9, 0].map(lon => boxContains(box, { lat: 0, lon }))).toEqual([
      true,
      true,
      false,
    ]);
  },
);

test.each(['', '1,2,3', '1,,3,4', 'a,b,c,d', '0,10,1,5', '0,0,1,91', '0,0,Infinity,1'])(
  '"%s" is no view',
  text => {
    expect(bboxSchema.safeParse(text).success).toBe(false);
  },
);

test('a view joins a few rooms, and exactly one of them hears of each post in it', () => {
  const reach = fc.oneof(between(0.001, 0.1), between(0.1, 5), between(5, 250));
  check(anywhere, reach, reach, reach, ({ lat, lon }, toWest, toEast, tall) => {
    const rooms = cellRoomsCovering(
      wrapBox([lon - toWest, Math.max(-90, lat - tall), lon + toEast, Math.min(90, lat + tall)]),
    );
    expect(rooms.length).toBeLessThanOrEqual(6);
    expect(rooms.map(room => roomSchema.parse(room))).toEqual(rooms);
    expect(cellRoomsAt({ lat, lon }).filter(room => rooms.includes(room))).toHaveLength(1);
  });
});
