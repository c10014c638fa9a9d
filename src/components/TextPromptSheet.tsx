import type { ReactElement } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { TextPromptForm, type TextPromptFormProps } from './TextPromptForm';
import { useValueWhileOpen } from './useValueWhileOpen';

interface TextPromptSheetProps extends SheetProps, TextPromptFormProps {
  title: string;
}

/** Asks for one line of text. Closes when `onSubmit` resolves, and shows the error otherwise. */
export function TextPromptSheet({
  isOpen,
  onClose,
  ...contentProps
}: TextPromptSheetProps): ReactElement {
  const { title, onSubmit, ...formProps } = useValueWhileOpen(isOpen, contentProps);

  async function submitAndClose(text: string): Promise<void> {
    await onSubmit(text);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <TextPromptForm {...formProps} onSubmit={submitAndClose} />
    </BottomSheet>
  );
}
