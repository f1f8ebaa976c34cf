import type { WeatherCondition } from '../../src/services/apiTypes';
import { assertSuccess } from './apiClient';
import { API_URL } from './environment';

async function putDevSetting(path: string, body: object): Promise<void> {
  const response = await fetch(`${API_URL}/dev/${path}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await assertSuccess('PUT', response);
}

/** Returns the code that the server last mailed to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  await assertSuccess('GET', response);
  const { code } = await response.json();
  return code;
}

/** With 'error', the weather source fails. */
export function setWeather(weatherCondition: WeatherCondition | 'error'): Promise<void> {
  return putDevSetting('weather', { weatherCondition });
}

/** Sets the server's clock to `time`, in RFC 3339. Tokens expire by that clock: call this first. */
export function setServerTime(time: string): Promise<void> {
  return putDevSetting('clock', { time });
}

export async function resetDevServer(): Promise<void> {
  await putDevSetting('clock', {});
  await setWeather('clear');
}
