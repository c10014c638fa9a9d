import { createContext } from 'react';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { DraftsService } from './draftsService';

export const DraftsContext = createContext<DraftsService | null>(null);

export function useDraftsService(): DraftsService {
  return useRequiredContext(DraftsContext);
}
