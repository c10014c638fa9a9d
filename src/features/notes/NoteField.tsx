import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../api';
import { AppText, Icon, TextField } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import type { NoteDraft } from './useNoteDraft';

interface NoteFieldProps {
  label: string;
  draft: NoteDraft;
  autoFocus: boolean;
}

/** Sets no `maxLength`, which would cut a long paste without a message. */
export function NoteField({ label, draft, autoFocus }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { characterCount, isTooLong } = draft;
  const limit = limits.noteLength;
  return (
    <View>
      <TextField
        multiline
        autoFocus={autoFocus}
        label={label}
        placeholder={t('notes.placeholder')}
        value={draft.text}
        onChangeText={draft.setText}
        errorMessage={isTooLong ? t('notes.tooLong', { count: characterCount - limit }) : null}
        style={styles.input}
      />
      <View style={styles.details}>
        <Icon source={Lock} color="textSecondary" size={14} />
        <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
          {t('notes.private')}
        </AppText>
        <AppText
          variant="value"
          color={isTooLong ? 'accent' : 'textSecondary'}
          aria-label={t('notes.counter', { characterCount, limit })}
        >
          {characterCount} / {limit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84, maxHeight: 140, marginVertical: spacing.sm, verticalAlign: 'top' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
});
