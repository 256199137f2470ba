import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect, useId } from 'react';
import { useAppDispatch } from '../store/hooks';

/** The socket rooms that each mounted screen wants to hear. */
export const roomsSlice = createSlice({
  name: 'rooms',
  initialState: {} as Record<string, string[]>,
  reducers: {
    wanted(state, { payload }: PayloadAction<{ listener: string; rooms: string[] }>) {
      state[payload.listener] = payload.rooms;
    },
    released(state, { payload: listener }: PayloadAction<string>) {
      delete state[listener];
    },
  },
});

const { wanted, released } = roomsSlice.actions;

export function useRooms(rooms: string[]) {
  const dispatch = useAppDispatch();
  const listener = useId();
  const names = rooms.join();
  useEffect(() => {
    dispatch(wanted({ listener, rooms: names.split(',').filter(Boolean) }));
  }, [dispatch, listener, names]);
  // Apart from the above, so that a room wanted before and after a change is never left.
  useEffect(() => () => void dispatch(released(listener)), [dispatch, listener]);
}
