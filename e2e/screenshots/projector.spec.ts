import { startSessionWithSong } from '../support/projector';
import { captureScreen, expect, test } from '../support/screenshots';

const BODY = `{section: Chorus}
[G]Leave the lantern [C]burning
[Em]Someone’s on the [D]road tonight
[G]Every heart re[C]turning
[Am]Finds its way by [D]borrowed [G]light`;

test('projector page', async ({ account, band, page }) => {
  const session = await startSessionWithSong(account, band, BODY);
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(`${account.apiUrl}/projector?id=K7M4QX`);
  await expect(page.getByRole('alert')).toContainText('ID');
  await captureScreen(page, 'projector-form');

  await page.getByRole('textbox').fill(session.projectorId);
  await expect(page.getByTestId('slide')).toContainText('lantern');
  await captureScreen(page, 'projector');
});
