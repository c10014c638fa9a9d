import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BAND_ID, createBand, createSong, USER_ID } from '../../../../dev/testing/factories';
import { createErrorResponse } from '../../../../dev/testing/mockHttp';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const BAND_PATH = `/bands/${BAND_ID}`;
const INVITE = { code: '7KQM42XD', bandId: BAND_ID, role: 'member', expiresAt: '2099-01-01' };

async function renderBandAdmin({ role = 'admin', routes = {} } = {}) {
  const members = [
    { userId: USER_ID, displayName: 'Anna', role },
    { userId: 'boris', displayName: 'Boris', role: 'leader' },
  ];
  const app = await renderApp({
    role,
    songs: [createSong(), createSong()],
    routes: {
      [`GET ${BAND_PATH}/members`]: { body: { items: members } },
      [`GET ${BAND_PATH}/invites`]: { body: { items: [INVITE] } },
      ...routes,
    },
  });
  await openTab('Settings');
  await pressButton(/^Band, /);
  return app;
}

it('shows a member the other members and no admin control', async () => {
  await renderBandAdmin({ role: 'member' });

  expect(screen.getByText('Boris')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Boris|invite|Rename|Delete/ })).toBeNull();
});

it('shares an invite code', async () => {
  const { platform } = await renderBandAdmin();

  await pressButton('Share the code');

  await waitFor(() =>
    expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('7KQM 42XD')]),
  );
});

it('revokes an invite after a confirmation', async () => {
  const { http } = await renderBandAdmin();
  http.routes[`DELETE ${BAND_PATH}/invites/${INVITE.code}`] = { status: 204 };
  http.routes[`GET ${BAND_PATH}/invites`] = { body: { items: [] } };

  await pressButton('Revoke the code');
  await pressButton('Revoke');

  expect(screen.queryByText('7KQM 42XD')).toBeNull();
});

it('renames the band', async () => {
  await renderBandAdmin({
    routes: { [`PATCH ${BAND_PATH}`]: ({ body }) => ({ body: createBand(body) }) },
  });

  await pressButton('Rename band');
  fireEvent.changeText(screen.getByLabelText('Band name'), ' Morning\nTeam ');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Morning Team' })).toBeOnTheScreen();
});

it('names the number of songs before deleting the band', async () => {
  await renderBandAdmin();

  await pressButton('Delete band');

  expect(screen.getByText(/its songs \(2\)/)).toBeOnTheScreen();
});

it('tells the last admin what to do before leaving', async () => {
  const routes = {
    [`DELETE ${BAND_PATH}/members/${USER_ID}`]: createErrorResponse(409, 'last_admin'),
  };
  await renderBandAdmin({ routes });

  await pressButton('Leave band');
  await pressButton('Leave');

  expect(screen.getByRole('alert')).toHaveTextContent(/Make another member an admin/);
});

it('offers a retry without a connection', async () => {
  await renderBandAdmin({ routes: { [`GET ${BAND_PATH}/members`]: 'networkError' } });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
