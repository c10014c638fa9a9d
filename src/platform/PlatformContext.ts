import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { Platform } from './platform';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext);
}
