import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components';
import { layoutStyles, sizes, spacing } from '../../theme';
import { DateField } from './DateField';
import type { DetailsForm } from './usePlaylistForm';

interface DetailsFieldsProps {
  form: DetailsForm;
  hasDate: boolean;
}

export function DetailsFields({ form: { control }, hasDate }: DetailsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'date' });
  return (
    <View style={styles.fields}>
      <View style={layoutStyles.fill}>
        <FormTextField
          control={control}
          name="name"
          label={t('playlists.editor.name')}
          enterKeyHint="done"
        />
      </View>
      {hasDate && <DateField date={field.value} onChange={field.onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
});
