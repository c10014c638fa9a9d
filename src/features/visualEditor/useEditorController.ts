import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { usePlatform } from '../../platform';
import { createEditorController, type EditorController } from './editorController';

export function useEditorController(
  body: string,
  onChange: (body: string) => void,
): EditorController {
  const { haptics } = usePlatform();
  const propsRef = useRef({ body, onChange });

  function editBody(getEditedBody: (body: string) => string): void {
    const editedBody = getEditedBody(propsRef.current.body);
    if (editedBody === propsRef.current.body) return;
    controller.clearSelection();
    propsRef.current.body = editedBody;
    propsRef.current.onChange(editedBody);
  }
  const [controller] = useState(() =>
    createEditorController(editBody, () => haptics.trigger('impact')),
  );

  useLayoutEffect(() => {
    propsRef.current.onChange = onChange;
  }, [onChange]);

  useLayoutEffect(() => {
    if (body === propsRef.current.body) return;
    // A change from outside, such as an undo, invalidates every stored position.
    propsRef.current.body = body;
    controller.clearSelection();
    controller.drag.cancelDrag();
  }, [body, controller]);

  useEffect(() => controller.drag.cancelDrag, [controller]);
  return controller;
}
