import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { networkChanged } from '../store/connection';
import { signedOut } from '../store/session';
import { delivered, enqueued } from './outbox';

/** The part of the queue's state that does not outlive the app. */
interface SendingState {
  /** Why the queue is waiting. A backoff may be cut short; a wait that the server set may not. */
  pause: 'backoff' | 'retry_after' | null;
  /** Queued items whose editor is open. */
  held: Record<string, true>;
  /** From 0 to 1, by file name. */
  uploads: Record<string, number>;
  /** The id that each delivered draft has on the server. */
  sentAs: Record<string, string>;
  saveFailed: boolean;
}

const initialState: SendingState = {
  pause: null,
  held: {},
  uploads: {},
  sentAs: {},
  saveFailed: false,
};

function endBackoff(state: SendingState) {
  if (state.pause === 'backoff') state.pause = null;
}

export const sendingSlice = createSlice({
  name: 'sending',
  initialState,
  reducers: {
    pauseChanged(state, { payload }: PayloadAction<SendingState['pause']>) {
      state.pause = payload;
    },
    editorOpened(state, { payload: id }: PayloadAction<string>) {
      state.held[id] = true;
    },
    editorClosed(state, { payload: id }: PayloadAction<string>) {
      delete state.held[id];
    },
    uploadProgressed(state, { payload }: PayloadAction<{ file: string; fraction: number }>) {
      state.uploads[payload.file] = payload.fraction;
    },
    uploadEnded(state, { payload: file }: PayloadAction<string>) {
      delete state.uploads[file];
    },
    saveEnded(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.saveFailed = !payload.isSaved;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(enqueued, (state, { payload }) => {
        delete state.held[payload.draft.id];
        endBackoff(state);
      })
      .addCase(delivered, (state, { payload }) => {
        state.sentAs[payload.id] = payload.sentAs;
      })
      .addCase(networkChanged, endBackoff)
      .addCase(signedOut, () => initialState),
});

export const {
  pauseChanged,
  editorOpened,
  editorClosed,
  uploadProgressed,
  uploadEnded,
  saveEnded,
} = sendingSlice.actions;
