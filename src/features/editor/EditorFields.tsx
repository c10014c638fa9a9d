import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, FormTextField } from '../../components';
import { layoutStyles, sizes, spacing } from '../../theme';
import { BodyError } from './BodyError';
import { CollapsedFields } from './CollapsedFields';
import { useDraftsService } from './contexts';
import { DetailsRow } from './details/DetailsRow';
import type { EditorTab } from './draftsService';
import { EditorToolbar } from './EditorToolbar';
import type { SongForm } from './form/songForm';
import type { Conversion } from './form/useConversion';
import { NotationBanner } from './NotationBanner';
import { TextTab } from './textTab/TextTab';
import { VisualTab } from './VisualTab';

interface EditorFieldsProps {
  form: SongForm;
  conversion: Conversion;
  draftBanner: ReactNode;
  onOpenDetails: () => void;
}

const MIN_FIELDS_WINDOW_HEIGHT_PT = 480;

export function EditorFields({
  form,
  conversion,
  draftBanner,
  onOpenDetails,
}: EditorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const drafts = useDraftsService();
  const [tab, setTab] = useState(drafts.getLastTab);
  const insets = useSafeAreaInsets();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control, name: 'title' });
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  // Above the keyboard, a small phone has room for either the other fields or the body.
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && !errors.title;
  // In landscape, the fields would leave the visual editor one line. A failed save shows them.
  const isWindowShort = useWindowDimensions().height < MIN_FIELDS_WINDOW_HEIGHT_PT;
  const areFieldsHidden = tab === 'visual' && isWindowShort && !isSubmitted;

  function selectTab(selectedTab: EditorTab): void {
    setTab(selectedTab);
    setIsBodyFocused(false);
    drafts.setLastTab(selectedTab);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={layoutStyles.fill}
    >
      <View style={isBodyExpanded && styles.hidden}>
        <View style={[styles.fields, areFieldsHidden && styles.hidden]}>
          <FormTextField
            control={control}
            name="title"
            label={t('editor.title')}
            enterKeyHint="done"
          />
          <DetailsRow form={form} onPress={onOpenDetails} />
        </View>
        <EditorToolbar form={form} conversion={conversion} tab={tab} onTabChange={selectTab} />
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
      <BodyError form={form} />
      {tab === 'text' ? (
        <TextTab form={form} conversion={conversion} onFocusChange={setIsBodyFocused} />
      ) : (
        <VisualTab form={form} conversion={conversion} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  fields: { paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin },
});
