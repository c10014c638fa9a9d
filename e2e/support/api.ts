import { randomUUID } from 'node:crypto';

import seedAccounts from '../../dev/seed/accounts.json';
import type { components } from '../../src/api/generated/schema';
import { parseChart } from '../../src/chart';
import type { Tokens } from '../../src/platform';

type Schemas = components['schemas'];
export type Band = Schemas['Band'];
export type Song = Schemas['Song'];
export type SongFields = Partial<Schemas['SongCreate']>;

export interface Account {
  /** The server that holds the account. */
  apiUrl: string;
  email: string;
  password: string;
  displayName: string;
  tokens: Tokens;
}

export type AccountOptions = Partial<Omit<Account, 'tokens'>> & { language?: Schemas['Language'] };

const DEFAULT_SONG_BODY = '{section: Verse 1}\n[G]Morning [C]light on the [D]river';

function getDefaultApiUrl(): string {
  const apiUrl = process.env.KVINTA_API_URL;
  if (!apiUrl) throw new Error('KVINTA_API_URL is not set: call startServerAndPreview first');
  return apiUrl;
}

/** Resolves with the response, whatever its status. */
export function sendRequest(
  { apiUrl, tokens }: { apiUrl: string; tokens?: Tokens },
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  return fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
}

/** Resolves with the parsed body. Rejects on an error status. */
export async function requestJson<Body>(...args: Parameters<typeof sendRequest>): Promise<Body> {
  const response = await sendRequest(...args);
  const text = await response.text();
  if (!response.ok) throw new Error(`url=${response.url} status=${response.status} body=${text}`);
  return JSON.parse(text || 'null');
}

export async function createAccount(options: AccountOptions = {}): Promise<Account> {
  const { apiUrl = getDefaultApiUrl(), ...overrides } = options;
  const fields = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
    displayName: 'Anna Horváthová',
    language: 'en',
    ...overrides,
  };
  const tokens = await requestJson<Tokens>({ apiUrl }, 'POST', '/auth/signup', fields);
  return { ...fields, apiUrl, tokens };
}

/** All tests of a run share the seed accounts and their bands, so treat them as read-only. */
export async function signInSeedAccount(role: Band['role']): Promise<Account> {
  const seedAccount = seedAccounts.find(account => account.role === role);
  if (!seedAccount) throw new Error(`dev/seed/accounts.json has no account with role=${role}`);
  const { email, password } = seedAccount;
  const apiUrl = getDefaultApiUrl();
  const tokens = await requestJson<Tokens>({ apiUrl }, 'POST', '/auth/login', { email, password });
  return { ...seedAccount, apiUrl, tokens };
}

export function createBand(account: Account, name = 'Test Band'): Promise<Band> {
  return requestJson(account, 'POST', '/bands', { name });
}

export async function listBands(account: Account): Promise<Band[]> {
  const { items } = await requestJson<{ items: Band[] }>(account, 'GET', '/bands');
  return items;
}

export function createSong(account: Account, band: Band, fields: SongFields = {}): Promise<Song> {
  const { body = DEFAULT_SONG_BODY, notation = 'english' } = fields;
  return requestJson(account, 'POST', '/songs', {
    bandId: band.id,
    title: 'Test Song',
    key: 'G',
    body,
    notation,
    sections: parseChart(body, notation).sections.map(({ lines, ...section }) => section),
    ...fields,
  });
}

export function getSong(account: Account, songId: string): Promise<Song> {
  return requestJson(account, 'GET', `/songs/${songId}`);
}

/** Resolves with the first page of the band's songs. */
export async function listSongs(account: Account, band: Band): Promise<Song[]> {
  const { items } = await requestJson<{ items: Song[] }>(
    account,
    'GET',
    `/songs?bandId=${band.id}`,
  );
  return items;
}

/** Creates an account that has joined `band` with `role`. */
export async function createMember(
  admin: Account,
  band: Band,
  role: Band['role'],
  options: AccountOptions = {},
): Promise<Account> {
  const member = await createAccount({
    apiUrl: admin.apiUrl,
    displayName: 'Ján Polák',
    ...options,
  });
  const { code } = await requestJson<Schemas['Invite']>(
    admin,
    'POST',
    `/bands/${band.id}/invites`,
    { role },
  );
  await requestJson(member, 'POST', '/bands/join', { code });
  return member;
}
