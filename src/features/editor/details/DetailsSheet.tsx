import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, FormTextField, type SheetProps } from '../../../components';
import { layoutStyles, spacing } from '../../../theme';
import { DETAILS_TEXT_FIELDS, type SongForm } from '../form/songForm';
import { KeyField } from './KeyField';
import { TimeSignatureField } from './TimeSignatureField';

interface DetailsSheetProps extends SheetProps {
  form: SongForm;
}

export function DetailsSheet({ form, isOpen, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  async function closeIfValid(): Promise<void> {
    if (await form.trigger(DETAILS_TEXT_FIELDS, { shouldFocus: true })) onClose();
  }

  return (
    <BottomSheet
      title={t('editor.details')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={closeIfValid} />}
    >
      <View style={styles.fields}>
        <View style={styles.textFields}>
          <View style={styles.author}>
            <FormTextField
              control={control}
              name="author"
              label={t('editor.author')}
              autoCapitalize="words"
              enterKeyHint="done"
            />
          </View>
          <View style={layoutStyles.fill}>
            <FormTextField
              control={control}
              name="bpm"
              label={t('editor.bpm')}
              inputMode="numeric"
            />
          </View>
        </View>
        <KeyField form={form} />
        <TimeSignatureField form={form} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  textFields: { flexDirection: 'row', gap: spacing.xl },
  author: { flex: 2.4 },
});
