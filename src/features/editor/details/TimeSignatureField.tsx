import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SegmentedControl } from '../../../components';
import type { SongForm } from '../form/songForm';

const TIME_SIGNATURES = '4/4 3/4 6/8 2/4 2/2 12/8 6/4 5/4 3/8 7/8 9/8'.split(' ');

export function TimeSignatureField({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'timeSignature' });
  // An imported chart may state a time signature that is not in the list.
  const values = Array.from(new Set([...TIME_SIGNATURES, field.value]));

  return (
    <View>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {t('editor.timeSignature')}
      </AppText>
      <SegmentedControl
        preservesCase
        label={t('editor.timeSignature')}
        options={values.map(value => ({ value, label: value }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
