import { createContext } from 'react';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { MembersService } from './membersService';

export const MembersContext = createContext<MembersService | null>(null);

export function useMembersService(): MembersService {
  return useRequiredContext(MembersContext);
}
