import { shallowEqual } from 'react-redux';
import { apiError } from '../lib/apiError';
import { useAppSelector } from '../store/hooks';
import type { AppStore, RootState } from '../store/types';
import { enqueued, findQueued, itemMoved } from './outbox';
import { saveOutbox } from './persistence';
import type { QueuedAnswer, SendOutcome, Writing } from './queueTypes';
import { selectCanSend } from './sender';

export { discarded as discardQueued } from './outbox';

/** Sends an item as it stands, after it was refused, edited or held back for its age. */
export const confirmQueued = (id: string) =>
  itemMoved({ id, state: 'waiting', queuedAt: Date.now() });

function selectOutcome(state: RootState, id: string): SendOutcome | null {
  const item = findQueued(state.outbox, id);
  const sentAs = state.sending.sentAs[id];
  if (!item && sentAs) return { status: 'sent', id: sentAs };
  if (item?.state === 'refused' && item.error) return { status: 'refused', error: item.error };
  const isOnItsWay = item?.state === 'sending' || item?.state === 'waiting';
  return isOnItsWay && selectCanSend(state) ? null : { status: 'waiting' };
}

const outcomeOf = (store: AppStore, id: string) =>
  new Promise<SendOutcome>(resolve => {
    function check() {
      const outcome = selectOutcome(store.getState(), id);
      if (!outcome) return;
      unsubscribe();
      resolve(outcome);
    }
    const unsubscribe = store.subscribe(check);
    check();
  });

/** Queues a draft, and resolves once it is sent, refused, or safely on disk and left waiting. */
export async function submitDraft(store: AppStore, writing: Writing): Promise<SendOutcome> {
  const { id } = writing.draft;
  store.dispatch(enqueued({ ...writing, queuedAt: Date.now() }));
  const outcome = await outcomeOf(store, id);
  if (outcome.status !== 'waiting') return outcome;

  await store.dispatch(saveOutbox());
  if (!store.getState().sending.saveFailed) return outcome;
  const error = apiError('storage_full');
  store.dispatch(itemMoved({ id, state: 'refused', error }));
  return { status: 'refused', error };
}

export const useQueue = () => useAppSelector(state => state.outbox.queue);

export const useQueuedItem = (id: string | undefined) =>
  useAppSelector(state => findQueued(state.outbox, id) ?? null);

export const useQueuedAnswers = (postId: string) =>
  useAppSelector(
    state =>
      state.outbox.queue.filter(
        (item): item is QueuedAnswer => item.type === 'answer' && item.draft.post_id === postId,
      ),
    shallowEqual,
  );
