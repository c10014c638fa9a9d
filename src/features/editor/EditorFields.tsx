import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, FormTextField } from '../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../theme';
import { CollapsedFields } from './CollapsedFields';
import { DetailsRow } from './DetailsRow';
import { NotationBanner } from './NotationBanner';
import type { SongForm } from './songForm';
import { TextTab } from './TextTab';
import type { Conversion } from './useConversion';

interface EditorFieldsProps {
  form: SongForm;
  conversion: Conversion;
  draftBanner: ReactNode;
  onOpenDetails: () => void;
}

export function EditorFields({
  form,
  conversion,
  draftBanner,
  onOpenDetails,
}: EditorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { control } = form;
  const { errors } = useFormState({ control, name: 'title' });
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  // Above the keyboard, a small phone has room for either the other fields or the body.
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && !errors.title;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={layoutStyles.fill}
    >
      <View style={isBodyExpanded && styles.hidden}>
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="title"
            label={t('editor.title')}
            enterKeyHint="done"
          />
          <DetailsRow form={form} onPress={onOpenDetails} />
        </View>
        {draftBanner}
      </View>
      {isBodyExpanded && <CollapsedFields form={form} />}
      {conversion.canUndo && (
        <Banner
          icon={WandSparkles}
          message={t('editor.converted')}
          action={{ label: t('common.undo'), onPress: conversion.undoConversion }}
        />
      )}
      {(!isBodyExpanded || conversion.canUndo) && (
        <NotationBanner form={form} onChange={conversion.setNotation} />
      )}
      <TextTab form={form} conversion={conversion} onFocusChange={setIsBodyFocused} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  hidden: { display: 'none' },
  fields: {
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
}));
