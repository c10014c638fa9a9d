import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createErrorResponse } from '../../../../dev/testing/mockHttp';
import { flushPromises, renderApp } from '../../../../dev/testing/renderApp';
import { TOKENS } from '../../../../dev/testing/testServices';

const UNAUTHORIZED = createErrorResponse(401, 'not_authenticated');

async function submitSignIn(loginResponse, email = 'anna@example.com') {
  const app = await renderApp({ isSignedIn: false, routes: { 'POST /auth/login': loginResponse } });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await flushPromises();
  return app;
}

it('stores the tokens after signing in', async () => {
  const { platform } = await submitSignIn({ body: TOKENS });

  expect(await platform.tokenStore.readTokens()).toEqual(TOKENS);
});

it('reports a malformed e-mail address without a request', async () => {
  const { http } = await submitSignIn({ body: TOKENS }, 'anna');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(http.requests).toEqual([]);
});

it('keeps the form after a timeout', async () => {
  await submitSignIn('timeout');

  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anna@example.com');
});

it('returns to sign-in when the refresh token is refused', async () => {
  await renderApp({ routes: { 'GET /bands': UNAUTHORIZED, 'POST /auth/refresh': UNAUTHORIZED } });

  expect(screen.getByText(/sign-in has expired/)).toBeOnTheScreen();
});

it('resumes the session once the keychain is readable again', async () => {
  const platform = createFakePlatform();
  await platform.tokenStore.writeTokens(TOKENS);
  platform.tokenStore.setAvailable(false);
  await renderApp({ platform, isSignedIn: false });
  platform.tokenStore.setAvailable(true);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

it('starts in the language of the phone', async () => {
  await renderApp({ platform: createFakePlatform({ locale: 'cs-CZ' }), isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Přihlásit se' })).toBeOnTheScreen();
});

it('leads a migrated user into the password reset', async () => {
  await submitSignIn(createErrorResponse(403, 'password_reset_required'));

  expect(screen.getByText(/Your account has moved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anna@example.com');
});
