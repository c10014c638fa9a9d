import { createErrorResponse, mockHttp } from '../../../dev/testing/mockHttp';
import { createTransport } from '../transport';

const requestBands = () => createTransport('')({ url: '/bands' });

it('succeeds if the retry of a slow request is answered', async () => {
  const handler = jest
    .fn()
    .mockReturnValueOnce('timeout')
    .mockReturnValue({ body: { items: [] } });
  mockHttp({ 'GET /bands': handler });

  await expect(requestBands()).resolves.toEqual({ items: [] });
});

it('gives up after the second timeout', async () => {
  const http = mockHttp({ 'GET /bands': 'timeout' });

  await expect(requestBands()).rejects.toMatchObject({ code: 'timeout' });
  expect(http.countRequests('GET /bands')).toBe(2);
});

it('exposes the code and status of a server error', async () => {
  mockHttp({ 'GET /bands': createErrorResponse(403, 'forbidden') });

  await expect(requestBands()).rejects.toMatchObject({ code: 'forbidden', status: 403 });
});

it.each([200, 401, 403, 502])(
  'treats an HTML page with status %i as a network error',
  async status => {
    mockHttp({ 'GET /bands': { status, body: '<html>Wi-Fi sign-in</html>' } });

    await expect(requestBands()).rejects.toMatchObject({ code: 'network_error', status: null });
  },
);
