import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Folder } from '../../api';
import { useLanguage } from '../../i18n';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { FoldersService } from './foldersService';
import { type FoldersById, getChildFolders } from './folderTree';

export const FoldersContext = createContext<FoldersService | null>(null);

export function useFoldersService(): FoldersService {
  return useRequiredContext(FoldersContext);
}

export function useFolders(): FoldersById {
  return useStore(useFoldersService().store, state => state.items);
}

export function useChildFolders(parentId: string | null): Folder[] {
  return getChildFolders(useFolders(), parentId, useLanguage());
}
