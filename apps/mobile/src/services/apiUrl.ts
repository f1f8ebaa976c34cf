/** Reachable from the iOS simulator, and from Android after `adb reverse tcp:4000 tcp:4000`. */
const DEVELOPMENT_API_URL = 'http://localhost:4000';

/** The server's base URL without a trailing slash. `API_URL` is inlined at build time. */
export const API_URL: string = (process.env.API_URL || DEVELOPMENT_API_URL).replace(/\/+$/, '');
