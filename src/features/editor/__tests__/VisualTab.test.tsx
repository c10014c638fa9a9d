import { screen } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Song } from '../../../api';
import { BODY_LABEL, changeText, openEditor, pressControl } from './editorActions';

const TAG = '{section: Verse}\n';

async function renderVisualTab(fields: Partial<Song>) {
  await renderApp({ songs: [createSong({ title: 'Hymn', key: 'G', ...fields })] });
  await openEditor('Hymn');
  await pressControl('Visual', 'radio');
}

/** A sheet opens only after the previous one has closed. */
async function pressControls(...names: string[]) {
  for (const name of names) {
    await screen.findAllByRole('button', { name });
    await pressControl(name);
  }
}

async function readBody() {
  await pressControl('Text', 'radio');
  return screen.getByLabelText(BODY_LABEL).props.value;
}

it('changes no byte when the tabs are switched and a chord is only viewed', async () => {
  const body = '{x_a}\r\n  [ d ]blue  door \r\n\n{Section:B}\n\n';
  await renderVisualTab({ body });

  await pressControls('Edit chord Dm', 'Done');

  expect(await readBody()).toBe(body);
});

it("writes a tapped chord in the song's notation", async () => {
  await renderVisualTab({ body: `${TAG}blue door`, notation: 'german' });

  await pressControls('door', 'Insert Bm');

  expect(await readBody()).toBe(`${TAG}blue [Hm]door`);
});

it('changes one chord of a bracket', async () => {
  await renderVisualTab({ body: `${TAG}[C G 2x]blue` });
  await pressControls('Edit chord C G 2x');
  await screen.findByText('Root');

  for (const name of ['A', 'Suffix', 'm7', 'Bass', 'E']) await pressControl(name, 'radio');
  await pressControls('Done');

  expect(await readBody()).toBe(`${TAG}[Am7/E G 2x]blue`);
});

it.each([
  ['nudges', ['Move one character right', 'Done'], 'b[G]lue\ndoor'],
  ['moves', ['Move to another syllable', 'door'], 'blue\n[G]door'],
  ['removes', ['Remove chord'], 'blue\ndoor'],
])('%s a chord without a drag', async (_action, controlNames, expectedLines) => {
  await renderVisualTab({ body: `${TAG}[G]blue\ndoor` });

  await pressControls('Edit chord G', ...controlNames);

  expect(await readBody()).toBe(TAG + expectedLines);
});

it('makes a song with a chord-only intro', async () => {
  await renderApp();
  await pressControl('New song');
  await pressControl('Visual', 'radio');

  await pressControls(
    'Add a section',
    'Intro',
    'Chord line',
    'Insert C',
    'End of line',
    'Insert G',
  );
  await pressControls('Add a section', 'Verse 1', 'Edit lyrics');
  await screen.findByLabelText('Section lyrics');
  await changeText('Section lyrics', 'blue door');
  await pressControls('Done', 'Insert F', 'door');

  expect(await readBody()).toBe('{section: Intro}\n[C][G]\n\n{section: Verse 1}\nblue [F]door');
});

it('shares one undo history between the tabs', async () => {
  await renderVisualTab({ body: `${TAG}door` });
  await pressControls('door', 'Insert C');
  await pressControl('Text', 'radio');
  await changeText(BODY_LABEL, `${TAG}[C]doors`);
  await changeText(BODY_LABEL, `${TAG}[C]doors!`);
  await pressControl('Visual', 'radio');

  await pressControls('Undo last edit', 'Undo last edit');
  expect(await readBody()).toBe(`${TAG}door`);
  await pressControls('Redo edit');
  expect(await readBody()).toBe(`${TAG}[C]door`);
});

it('opens in the last used tab', async () => {
  await renderVisualTab({ body: `${TAG}door` });

  await pressControls('Close', 'More', 'Edit');

  expect(screen.getByRole('radio', { name: 'Visual' })).toBeChecked();
});
