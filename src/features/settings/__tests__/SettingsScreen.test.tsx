import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../../dev/testing/factories';
import { flushPromises, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { darkColors } from '../../../theme';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it('applies the theme at once', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkColors.text });
});

it('sends a setting changed offline after a restart', async () => {
  const { platform } = await renderSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Čeština' }));
  await flushPromises();
  screen.unmount();
  const updateUser = jest.fn(({ body }) => ({ body: createUser(body) }));

  await renderApp({ platform, routes: { 'PATCH /users/me': updateUser } });

  expect(updateUser).toHaveBeenCalledWith(expect.objectContaining({ body: { language: 'cs' } }));
});

it('erases the files and tokens on sign-out', async () => {
  const { platform } = await renderSettings();

  await pressButton('Sign out');

  expect(platform.fileSystem.listFilePaths()).toEqual([]);
  expect(await platform.tokenStore.readTokens()).toBeNull();
});

it('returns to sign-in after deleting the account', async () => {
  await renderSettings({ routes: { 'DELETE /users/me': { status: 204 } } });
  await pressButton('Account, Anna');

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('takes over a setting that was changed on another phone', async () => {
  const { platform } = await renderApp();
  screen.unmount();

  await renderApp({ platform, user: { language: 'sk' } });

  expect(screen.getByRole('tab', { name: 'Nastavenia' })).toBeOnTheScreen();
});
