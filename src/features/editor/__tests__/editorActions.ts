import { fireEvent, screen } from '@testing-library/react-native';

import type { MockHttp } from '../../../../dev/testing/mockHttp';
import { flushPromises } from '../../../../dev/testing/renderApp';

export const BODY_LABEL = 'Lyrics and chords';

/** Presses the last match, which belongs to the topmost screen or dialog. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushPromises();
}

export async function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function openEditor(title: string) {
  await pressControl(new RegExp(title));
  await pressControl('More');
  await pressControl('Edit');
}

export function getRequestBody(http: MockHttp, route: string) {
  return http.requests.find(request => request.route === route)?.body;
}
