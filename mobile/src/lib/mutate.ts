import type { AppThunk } from '../store/types';

interface Mutation<Argument, Result> {
  initiate(argument: Argument, options: { track: false }): AppThunk<{ unwrap(): Promise<Result> }>;
}

/** Runs a mutation outside React: resolves with its reply, and rejects with an ApiError. */
export const mutate =
  <Argument, Result>(
    mutation: Mutation<Argument, Result>,
    argument: NoInfer<Argument>,
  ): AppThunk<Promise<Result>> =>
  dispatch =>
    dispatch(mutation.initiate(argument, { track: false })).unwrap();
