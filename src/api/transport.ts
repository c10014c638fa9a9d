import axios, { type AxiosRequestConfig, HttpStatusCode } from 'axios';

import { ApiError, convertAxiosError, hasErrorCode } from './ApiError';

export type RequestConfig = AxiosRequestConfig;

/** Resolves with the response body, or null if it has none, or rejects with an ApiError. */
export type SendRequest = <Body = void>(config: RequestConfig) => Promise<Body>;

const REQUEST_TIMEOUT_MS = 8_000;

export function createTransport(apiUrl: string): SendRequest {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function sendOnce<Body>(config: RequestConfig): Promise<Body> {
    const response = await http.request<Body>(config).catch((error: unknown) => {
      throw convertAxiosError(error);
    });
    if (response.status === HttpStatusCode.NoContent) {
      return null as Body;
    }
    if (typeof response.data !== 'object') {
      throw new ApiError('network_error', null, `The response to url=${config.url} is not JSON`);
    }
    return response.data;
  }

  return async function sendWithRetry<Body>(config: RequestConfig): Promise<Body> {
    try {
      return await sendOnce<Body>(config);
    } catch (error) {
      if (!hasErrorCode(error, 'timeout')) {
        throw error;
      }
      return sendOnce<Body>(config);
    }
  };
}
