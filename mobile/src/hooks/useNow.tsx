import { SECOND } from '@askyonder/core';
import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';

const Tick = createContext(0);

function useTick(intervalMs: number | null) {
  const [tick, advance] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(advance, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return tick;
}

export function ClockProvider({ children }: { children: ReactNode }) {
  return <Tick value={useTick(20 * SECOND)}>{children}</Tick>;
}

/** The present time. Renders again now and then, so that ages grow and posts end on screen. */
export function useNow() {
  useContext(Tick);
  return Date.now();
}

export function useSecondsUntil(deadline: number) {
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / SECOND));
  useTick(seconds > 0 ? SECOND : null);
  return seconds;
}
