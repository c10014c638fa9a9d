import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface MockRequest {
  /** Method and path, such as "GET /bands". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

export type MockResponse = { status?: number; body?: unknown } | 'timeout' | 'networkError';
export type MockHandler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

export interface MockHttp {
  requests: MockRequest[];
  /** Responses by route. A test may change them at any time. */
  routes: Record<string, MockResponse | MockHandler>;
  countRequests(route: string): number;
}

export function createErrorResponse(status: number, code: string): MockResponse {
  return { status, body: { code, message: code } };
}

function convertRequest(config: InternalAxiosRequestConfig): MockRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    authorization: config.headers.Authorization,
  };
}

/** Answers every axios client created after this call. An unlisted route is unreachable. */
export function mockHttp(routes: MockHttp['routes'] = {}): MockHttp {
  const requests: MockRequest[] = [];

  axios.defaults.adapter = async config => {
    const request = convertRequest(config);
    requests.push(request);
    const handler = routes[request.route] ?? 'networkError';
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (typeof result === 'string') {
      const code = result === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
      throw new AxiosError(result, code, config);
    }
    const { status = 200, body } = result;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`status=${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    requests,
    routes,
    countRequests: route => requests.filter(request => request.route === route).length,
  };
}
