import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import type { DiscardPrompt } from './useDiscardPrompt';

interface DiscardDialogProps {
  prompt: DiscardPrompt;
  message: string;
  onConfirm?: () => void;
}

export function DiscardDialog({
  prompt,
  message,
  onConfirm = prompt.confirmLeaving,
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discardTitle')}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isOpen={prompt.isOpen}
      onClose={prompt.cancelLeaving}
      onConfirm={onConfirm}
    />
  );
}
