import axios, { type AxiosRequestConfig } from 'axios';
import { convertHttpError, isNetworkFailure } from './apiError';
import { API_URL } from './apiUrl';
import { reportReachability } from './connectivity';

export const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

/** Sends one request and resolves to its body. An HTTP failure rejects with an `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const response = await httpClient.request<Body>(config);
    reportReachability(true);
    return response.data;
  } catch (httpError) {
    const error = convertHttpError(httpError);
    if (isNetworkFailure(error)) {
      reportReachability(false);
    }
    throw error;
  }
}
