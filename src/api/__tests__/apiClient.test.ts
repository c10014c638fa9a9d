import { createErrorResponse, mockHttp } from '../../../dev/testing/mockHttp';
import { TOKENS } from '../../../dev/testing/testServices';
import { createApiClient } from '../apiClient';
import { createTransport } from '../transport';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED = createErrorResponse(401, 'not_authenticated');

function createClientWithExpiredToken(refreshResponse) {
  const http = mockHttp({
    'POST /auth/refresh': refreshResponse,
    'GET /bands': ({ authorization }) =>
      authorization === 'Bearer access-2' ? { body: { items: [] } } : UNAUTHORIZED,
  });
  const callbacks = { onTokensChange: jest.fn(), onExpiry: jest.fn() };
  const api = createApiClient({
    sendRequest: createTransport(''),
    initialTokens: TOKENS,
    ...callbacks,
  });
  return { http, requestBands: () => api.request({ url: '/bands' }), ...callbacks };
}

it('repeats a refused request with a refreshed token', async () => {
  const { requestBands, onTokensChange } = createClientWithExpiredToken({ body: NEW_TOKENS });

  await expect(requestBands()).resolves.toEqual({ items: [] });
  expect(onTokensChange).toHaveBeenCalledWith(NEW_TOKENS);
});

it('refreshes once for parallel requests', async () => {
  const { http, requestBands } = createClientWithExpiredToken({ body: NEW_TOKENS });

  await Promise.all([requestBands(), requestBands(), requestBands()]);

  expect(http.countRequests('POST /auth/refresh')).toBe(1);
});

it('reports expiry when the server refuses the refresh token', async () => {
  const { requestBands, onExpiry } = createClientWithExpiredToken(UNAUTHORIZED);

  await expect(requestBands()).rejects.toMatchObject({ code: 'not_authenticated' });
  expect(onExpiry).toHaveBeenCalledTimes(1);
});

it.each([
  ['a network error', 'networkError'],
  ['a timeout', 'timeout'],
  ['a server error', createErrorResponse(500, 'internal_error')],
])('does not report expiry after %s during the refresh', async (_, refreshResponse) => {
  const { requestBands, onExpiry } = createClientWithExpiredToken(refreshResponse);

  await expect(requestBands()).rejects.toThrow();
  expect(onExpiry).not.toHaveBeenCalled();
});
