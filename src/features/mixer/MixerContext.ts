import { createContext } from 'react';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { MixerService } from './mixerService';

export const MixerContext = createContext<MixerService | null>(null);

export function useMixerService(): MixerService {
  return useRequiredContext(MixerContext);
}
