import { createContext } from 'react';

import type { ChartLanguage, Notation } from '../../chart';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { EditorController } from './editorController';

interface EditorContextValue extends EditorController {
  language: ChartLanguage;
  songNotation: Notation;
  userNotation: Notation;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditor(): EditorContextValue {
  return useRequiredContext(EditorContext);
}
