import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../lib/api';
import { configSlice } from '../lib/config';
import { roomsSlice } from '../lib/rooms';
import { cacheSlice } from '../offline/cache';
import { outboxSlice } from '../offline/outbox';
import { sendingSlice } from '../offline/sending';
import { connectionSlice } from './connection';
import { mapSlice } from './mapState';
import { phoneSlice } from './phoneState';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import type { RootState, ThunkExtra } from './types';

export const rootReducer = combineSlices(
  api,
  cacheSlice,
  configSlice,
  connectionSlice,
  mapSlice,
  outboxSlice,
  phoneSlice,
  preferencesSlice,
  roomsSlice,
  sendingSlice,
  sessionSlice,
);

export const createStore = (extra: ThunkExtra, preloadedState: Partial<RootState>) =>
  configureStore({
    reducer: rootReducer,
    preloadedState,
    // The state holds the sign-in token.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        // These would walk every saved post on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, and none comes while the app is off screen.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
