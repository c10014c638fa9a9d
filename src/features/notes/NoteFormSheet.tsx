import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, ConfirmDialog, type SheetProps } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { NoteButtons } from './NoteButtons';
import { NoteField } from './NoteField';
import { NoteQuote } from './NoteQuote';
import type { NoteTarget } from './noteTargets';
import { useNoteDraft } from './useNoteDraft';

interface NoteFormSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  fieldLabel: string;
  target: NoteTarget;
  autoFocus?: boolean;
}

/** Edits one note, and asks before it closes with unsaved text. `children` follow the form. */
export function NoteFormSheet({
  title,
  fieldLabel,
  target,
  autoFocus = false,
  isOpen,
  onClose,
  children,
}: NoteFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const draft = useNoteDraft(target, isOpen);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const requestClose = draft.hasChanges ? () => setIsPromptOpen(true) : onClose;

  return (
    <BottomSheet layout="rows" title={title} isOpen={isOpen} onClose={requestClose}>
      <View style={[layoutStyles.screenPadding, styles.form]}>
        <NoteQuote target={target} />
        <NoteField label={fieldLabel} draft={draft} autoFocus={autoFocus} />
        <NoteButtons draft={draft} note={target.note} onDone={onClose} />
      </View>
      {children}
      <ConfirmDialog
        isDestructive
        title={t('common.discardTitle')}
        message={t('notes.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        onConfirm={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
