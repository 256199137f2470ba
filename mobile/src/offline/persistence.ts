import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { observe, together } from '../store/observe';
import { selectUserId } from '../store/session';
import type { AppThunk, RootState, Service } from '../store/types';
import { cacheOf, CONFIG, outboxOf, PREFERENCES, profileOf } from './documents';
import { removeUnusedFiles } from './draftPhotos';
import { filesInUse } from './outbox';
import { saveEnded } from './sending';
import type { Document } from './storage';

/** Resolves with whether drafts and the queue are on disk. A full store gives up its cache for them. */
export const saveOutbox =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { save }) => {
    const userId = selectUserId(getState());
    if (!userId) return false;
    const write = async () => {
      if (selectUserId(getState()) !== userId) return false;
      await save(outboxOf(userId), getState().outbox);
      return true;
    };
    const isSaved = await write()
      .catch(() => save(cacheOf(userId), null).then(write))
      .catch(() => false);
    dispatch(saveEnded({ isSaved }));
    return isSaved;
  };

/** For what can be fetched or chosen again: a failed write is left to the next change. */
const mirror =
  <Data>(document: Document<Data>, select: (state: RootState) => Data | null): Service =>
  (store, { save }) =>
    observe(store, select, data => {
      if (data) save(document, data).catch(noop);
    });

/** A photo's file goes last, once nothing on disk refers to it. */
const mirrorOutbox: Service = store => {
  let saved = store.getState().outbox;
  void store.dispatch(removeUnusedFiles(Object.keys(saved.files)));
  return observe(
    store,
    state => state.outbox,
    outbox => {
      if (outbox === saved) return;
      const released = difference(filesInUse(saved), filesInUse(outbox));
      saved = outbox;
      void store.dispatch(saveOutbox()).then(async isSaved => {
        if (isSaved) await store.dispatch(removeUnusedFiles(released));
      });
    },
  );
};

const mirrorAccount: Service = (store, extra) =>
  observe(store, selectUserId, userId => {
    if (!userId) return;
    return together(
      mirrorOutbox,
      mirror(profileOf(userId), state => state.session.me),
      mirror(cacheOf(userId), state => state.cache),
    )(store, extra);
  });

export const keepSaved = together(
  mirrorAccount,
  mirror(PREFERENCES, state => state.preferences),
  mirror(CONFIG, state => state.config),
);
