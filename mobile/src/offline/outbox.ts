import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { signedIn, signedOut } from '../store/session';
import { emptyAnswerDraft, emptyPostDraft, filesOf } from './draftTypes';
import type { Outbox, QueuedItem, Writing } from './queueTypes';

const initialState: Outbox = { drafts: {}, queue: [], offered: {}, retractions: [], files: {} };

const slotOf = ({ type, draft }: Writing) => (type === 'post' ? draft.kind : draft.post_id);

export const findQueued = (outbox: Outbox, id: string | undefined) =>
  outbox.queue.find(item => item.draft.id === id);

export const filesInUse = ({ drafts, queue }: Outbox) =>
  [...Object.values(drafts), ...queue].flatMap(({ draft }) => filesOf(draft));

const isBlank = ({ type, draft }: Writing) =>
  isEqual(
    draft,
    type === 'post'
      ? emptyPostDraft(draft.id, draft.kind)
      : emptyAnswerDraft(draft.id, draft.post_id),
  );

function clearSlot(outbox: Outbox, id: string) {
  for (const [slot, { draft }] of Object.entries(outbox.drafts)) {
    if (draft.id === id) delete outbox.drafts[slot];
  }
}

function forget(outbox: Outbox, id: string) {
  clearSlot(outbox, id);
  const index = outbox.queue.findIndex(item => item.draft.id === id);
  if (index >= 0) outbox.queue.splice(index, 1);
  delete outbox.offered[id];
}

function retractOffer(outbox: Outbox, { type, draft }: Writing) {
  const id = outbox.offered[draft.id];
  if (id) outbox.retractions.push({ id, post_id: type === 'answer' ? draft.post_id : null });
}

type QueueFields = Partial<Pick<QueuedItem, 'state' | 'error' | 'queuedAt'>>;

/** Everything the user has written that the server is not known to hold. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftChanged(outbox, { payload: writing }: PayloadAction<Writing>) {
      const queued = findQueued(outbox, writing.draft.id);
      if (queued) {
        if (isEqual(queued.draft, writing.draft)) return;
        Object.assign(queued, writing, { state: 'edited', error: null } satisfies QueueFields);
      } else if (isBlank(writing)) {
        clearSlot(outbox, writing.draft.id);
      } else {
        outbox.drafts[slotOf(writing)] = writing;
      }
    },
    enqueued(outbox, { payload }: PayloadAction<Writing & { queuedAt: number }>) {
      const item: QueuedItem = { ...payload, state: 'waiting', error: null };
      const earlier = findQueued(outbox, item.draft.id);
      if (earlier) Object.assign(earlier, item);
      else outbox.queue.push(item);
      clearSlot(outbox, item.draft.id);
    },
    itemMoved(outbox, { payload: { id, ...fields } }: PayloadAction<QueueFields & { id: string }>) {
      const item = findQueued(outbox, id);
      if (item) Object.assign(item, { error: null }, fields);
    },
    offered(outbox, { payload }: PayloadAction<{ id: string; sentAs: string }>) {
      outbox.offered[payload.id] = payload.sentAs;
    },
    offerReplaced(outbox, { payload }: PayloadAction<{ writing: Writing; sentAs: string }>) {
      retractOffer(outbox, payload.writing);
      outbox.offered[payload.writing.draft.id] = payload.sentAs;
    },
    delivered(outbox, { payload }: PayloadAction<{ id: string; sentAs: string }>) {
      forget(outbox, payload.id);
    },
    discarded(outbox, { payload: id }: PayloadAction<string>) {
      const queued = findQueued(outbox, id);
      // Giving up an edit that came too late leaves the published version alone.
      if (queued && queued.error?.code !== 'edit_window_closed') retractOffer(outbox, queued);
      forget(outbox, id);
    },
    retracted(outbox, { payload: id }: PayloadAction<string>) {
      outbox.retractions = outbox.retractions.filter(retraction => retraction.id !== id);
    },
    fileNoted(outbox, { payload }: PayloadAction<{ file: string; objectKey: string | null }>) {
      outbox.files[payload.file] = payload.objectKey;
    },
    fileRemoved(outbox, { payload: file }: PayloadAction<string>) {
      delete outbox.files[file];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_outbox, { payload }) => payload.outbox ?? initialState)
      .addCase(signedOut, () => initialState),
});

export const {
  draftChanged,
  enqueued,
  itemMoved,
  offered,
  offerReplaced,
  delivered,
  discarded,
  retracted,
  fileNoted,
  fileRemoved,
} = outboxSlice.actions;
