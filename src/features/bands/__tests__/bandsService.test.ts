import { createBand } from '../../../../dev/testing/factories';
import { mockHttp } from '../../../../dev/testing/mockHttp';
import { createTestApi, createTestStorage } from '../../../../dev/testing/testServices';
import { createBandsService, getActiveBand } from '../bandsService';

let http;
let service;

const getActiveBandName = () => getActiveBand(service.store.getState())?.name;

beforeEach(async () => {
  http = mockHttp({
    'GET /bands': { body: { items: [createBand()] } },
    'POST /bands': ({ body }) => ({ body: createBand(body) }),
  });
  service = await createBandsService(createTestApi(), createTestStorage());
  await service.refreshBands();
});

it('activates a new band', async () => {
  await service.createBand('Youth Band');

  expect(getActiveBandName()).toBe('Youth Band');
});

it('keeps the only band active when a second one appears', async () => {
  http.routes['GET /bands'] = { body: { items: [createBand({ id: 'other' }), createBand()] } };

  await service.refreshBands();

  expect(getActiveBand(service.store.getState())).toEqual(createBand());
});

it('retries a failed creation with the same id', async () => {
  http.routes['POST /bands'] = 'networkError';
  await expect(service.createBand('Youth Band')).rejects.toThrow();
  await expect(service.createBand('Youth Band')).rejects.toThrow();

  expect(http.requests.at(-1).body).toEqual(http.requests.at(-2).body);
});

it('ignores a list that was requested before a band was created', async () => {
  http.routes['GET /bands'] = async () => {
    await service.createBand('Youth Band');
    http.routes['GET /bands'] = { body: { items: service.store.getState().bands } };
    return { body: { items: [createBand()] } };
  };

  await service.refreshBands();

  expect(getActiveBandName()).toBe('Youth Band');
});
