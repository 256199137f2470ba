import {
  cellRoomsAt,
  placeRoom,
  type Point,
  type RoomEvent,
  type RoomEventIds,
  type ServerEvents,
} from '@askyonder/core';
import type { Server } from 'socket.io';

/** A post's ids, and the point that decides which map views hear of it. */
export type PostAddress = RoomEventIds & Point;

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** Speaks to open apps, on every server. */
export const createAnnouncer = (io: Pick<Server<object, ServerEvents>, 'to' | 'emit'>) => ({
  announce(event: RoomEvent, { post_id, place_id, answer_id, lat, lon }: PostAddress) {
    const cells = event.startsWith('post:') ? cellRoomsAt({ lat, lon }) : [];
    io.to([placeRoom(place_id), ...cells]).emit(event, { post_id, place_id, answer_id });
  },
  resyncUser(userId: string) {
    io.to(userRoom(userId)).emit('resync');
  },
  resyncEveryone() {
    io.emit('resync');
  },
  disconnectSession: (sessionId: string) => io.to(sessionRoom(sessionId)).disconnectSockets(true),
  disconnectUser: (userId: string) => io.to(userRoom(userId)).disconnectSockets(true),
});

export type Announcer = ReturnType<typeof createAnnouncer>;
