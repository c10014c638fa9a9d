import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFakeLan } from '../../../dev/fakes/fakeLan';
import { createFakeLocalNetwork } from '../../../dev/fakes/fakeLocalNetwork';
import { createBand, createPlaylist, createSong, createUser } from '../../../dev/testing/factories';
import { hostLocalSession } from '../local/hostLocalSession';
import { joinLocalSession } from '../local/joinLocalSession';

export const HOST_ADDRESS = '192.168.1.10';
export const band = createBand({ localSecret: 'band secret' });

export function createPhone(lan, ipAddress = '192.168.1.20') {
  return createFakePlatform({ localNetwork: createFakeLocalNetwork(lan, ipAddress) });
}

/** Starts a session on a new in-memory network, and records the network's packets. */
export async function startHost({
  lan = createFakeLan(),
  platform = createPhone(lan, HOST_ADDRESS),
  ...overrides
} = {}) {
  const packets = [];
  lan.subscribe(packet => packets.push(packet));
  const songs = [createSong({ title: 'Milosť' }), createSong({ title: 'River' })];
  const content = { playlist: createPlaylist(songs), songs };
  const itemId = content.playlist.sections[0].items[0].id;
  const host = await hostLocalSession({
    platform,
    band,
    leader: createUser(),
    content,
    currentItem: { sectionIdx: 0, itemIdx: 0, itemId, songSectionId: null },
    plannedEnd: null,
    ...overrides,
  });
  return { ...host, content, lan, packets, platform };
}

export function joinHost({ lan }, overrides = {}) {
  return joinLocalSession({
    platform: createPhone(lan),
    band,
    address: HOST_ADDRESS,
    ...overrides,
  });
}

export function recordEvents({ transport }, name) {
  const payloads = [];
  transport.subscribe(name, payload => payloads.push(payload));
  return payloads;
}
