import { createPlaylist } from '../../../../dev/testing/factories';
import { groupPlaylists } from '../groupPlaylists';

const TODAY = '2027-01-09';

it('starts both dated groups with the date nearest to today', () => {
  const dates = ['2027-01-17', '2026-12-24', TODAY, '2027-01-08'];

  const { upcoming, past } = groupPlaylists(
    dates.map(date => createPlaylist([], { date })),
    TODAY,
  );

  expect(upcoming.map(({ date }) => date)).toEqual([TODAY, '2027-01-17']);
  expect(past.map(({ date }) => date)).toEqual(['2027-01-08', '2026-12-24']);
});

it('ignores the date of a template', () => {
  const template = createPlaylist([], { isTemplate: true });

  expect(groupPlaylists([template], TODAY)).toEqual({
    upcoming: [],
    templates: [template],
    past: [],
  });
});
