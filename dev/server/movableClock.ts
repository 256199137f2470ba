/** A clock that keeps ticking, from whatever time it was last set to. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    isMoved: () => offset !== 0,
    set(time: number) {
      offset = time - Date.now();
    },
  };
}
