import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient, Role, Schemas } from '../../api';
import type { BandsService } from '../bands';

export type Member = Schemas['Member'];
export type Invite = Schemas['Invite'];

export interface BandDetails {
  members: Member[];
  /** Empty unless the user is an admin. */
  invites: Invite[];
}

/** Members and invites, by band id. They need a connection and are not stored on the device. */
export interface MembersService {
  store: StoreApi<Record<string, BandDetails>>;
  loadDetails(bandId: string): Promise<void>;
  changeRole(bandId: string, memberId: string, role: Role): Promise<void>;
  removeMember(bandId: string, memberId: string): Promise<void>;
  leaveBand(bandId: string): Promise<void>;
  createInvite(bandId: string, role: Role): Promise<void>;
  revokeInvite(invite: Invite): Promise<void>;
}

export function createMembersService(
  api: ApiClient,
  bands: BandsService,
  userId: string,
): MembersService {
  const store = createStore<Record<string, BandDetails>>(() => ({}));

  async function fetchItems<Item>(url: string): Promise<Item[]> {
    return (await api.request<{ items: Item[] }>({ url })).items;
  }

  async function loadDetails(bandId: string): Promise<void> {
    // The band list holds the user's own role and the member count, so it is refreshed too.
    const [members] = await Promise.all([
      fetchItems<Member>(`/bands/${bandId}/members`),
      bands.refreshBands(),
    ]);
    const isAdmin = members.some(member => member.userId === userId && member.role === 'admin');
    const invites = isAdmin ? await fetchItems<Invite>(`/bands/${bandId}/invites`) : [];
    store.setState({ [bandId]: { members, invites } });
  }

  return {
    store,
    loadDetails,
    async changeRole(bandId, memberId, role) {
      const url = `/bands/${bandId}/members/${memberId}`;
      await api.request({ method: 'PATCH', url, data: { role } });
      await loadDetails(bandId);
    },
    async removeMember(bandId, memberId) {
      await api.request({ method: 'DELETE', url: `/bands/${bandId}/members/${memberId}` });
      await loadDetails(bandId);
    },
    async leaveBand(bandId) {
      // The repeat of a request whose response was lost is refused, so a failure refreshes too.
      await api
        .request({ method: 'DELETE', url: `/bands/${bandId}/members/${userId}` })
        .finally(bands.refreshBands);
    },
    async createInvite(bandId, role) {
      await api.request({ method: 'POST', url: `/bands/${bandId}/invites`, data: { role } });
      await loadDetails(bandId);
    },
    async revokeInvite({ bandId, code }) {
      await api.request({ method: 'DELETE', url: `/bands/${bandId}/invites/${code}` });
      await loadDetails(bandId);
    },
  };
}
