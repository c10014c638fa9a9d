import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components';
import { sizes, spacing } from '../../theme';
import type { SongForm } from './form/songForm';

export function BodyError({ form }: { form: SongForm }): ReactElement | null {
  const { errors } = useFormState({ control: form.control, name: 'body' });
  if (!errors.body) return null;
  return (
    <View style={styles.error}>
      <ErrorText message={errors.body.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
});
