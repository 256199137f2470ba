import { runWhile } from '../store/observe';
import { phoneChanged } from '../store/phoneState';
import { selectRunsInBackground } from './background';
import { selectMayLocate } from './permission';

/** The one watch that the map, the presence check and the reporter share. */
export const watchPosition = runWhile(
  state => selectMayLocate(state) && (state.phone.isForeground || selectRunsInBackground(state)),
  ({ dispatch }, { device }) =>
    device.location.watch(position => dispatch(phoneChanged({ position }))),
);
