import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '../theme';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';
import { useAsyncAction } from './useAsyncAction';

export interface TextPromptFormProps {
  field: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialText?: string;
  submitLabel: string;
  onSubmit: (text: string) => unknown;
}

export function TextPromptForm({
  field,
  schema,
  initialText = '',
  submitLabel,
  onSubmit,
}: TextPromptFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { execute, isPending, errorMessage } = useAsyncAction(onSubmit);
  const submitForm = handleSubmit(({ text }) => execute(text));

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="text"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        {...field}
      />
      <ErrorText message={errorMessage} />
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.sm },
});
