import {
  cellRoomsAt,
  placeRoom,
  type Point,
  type RoomEvent,
  type RoomEventIds,
} from '@askyonder/core';

/** A post's ids, and the point that decides which map views hear of it. */
export type PostAddress = RoomEventIds & Point;

interface Audience {
  emit(event: RoomEvent | 'resync', ...ids: [RoomEventIds] | []): unknown;
  disconnectSockets(close: boolean): void;
}

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** Speaks to open apps, through a Socket.IO server or, outside one, its PostgreSQL emitter. */
export const createAnnouncer = (everyone: Audience & { to(rooms: string[]): Audience }) => ({
  announce(event: RoomEvent, { post_id, place_id, answer_id, lat, lon }: PostAddress) {
    const cells = event.startsWith('post:') ? cellRoomsAt({ lat, lon }) : [];
    everyone.to([placeRoom(place_id), ...cells]).emit(event, { post_id, place_id, answer_id });
  },
  resyncUser(userId: string) {
    everyone.to([userRoom(userId)]).emit('resync');
  },
  resyncEveryone() {
    everyone.emit('resync');
  },
  disconnectSession: (sessionId: string) =>
    everyone.to([sessionRoom(sessionId)]).disconnectSockets(true),
  disconnectUser: (userId: string) => everyone.to([userRoom(userId)]).disconnectSockets(true),
});

export type Announcer = ReturnType<typeof createAnnouncer>;
