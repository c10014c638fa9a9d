import { useState } from 'react';
import { useStore } from 'zustand';

import { useEditor } from '../contexts';

/** State that returns to `getInitialValue()` each time a sheet opens. */
export function useSheetDraft<Value>(
  getInitialValue: () => Value,
): [Value, (value: Value) => void] {
  const sheet = useStore(useEditor().store, state => state.sheet);
  const [draft, setDraft] = useState(() => ({ sheet, value: getInitialValue() }));
  if (draft.sheet !== sheet) setDraft({ sheet, value: getInitialValue() });
  return [draft.value, value => setDraft({ sheet, value })];
}
