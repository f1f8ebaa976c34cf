import { setServerTime } from './devServer';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Sets the server's clock to `durationMs` after the real time. */
export function advanceServerTime(durationMs: number): Promise<void> {
  return setServerTime(new Date(Date.now() + durationMs).toISOString());
}
