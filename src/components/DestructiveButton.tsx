import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DestructiveButtonProps {
  label: string;
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** A button whose action runs only after a confirmation. */
export function DestructiveButton({ label, ...dialogProps }: DestructiveButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="destructivePlain" label={label} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isDestructive
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...dialogProps}
      />
    </>
  );
}
