import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  formatDirective,
  formatKey,
  getKeyAfterLines,
  hasPlainB,
  SECTION_NAMES,
} from '../../../chart';
import { AppTextInput } from '../../../components';
import { useLanguage } from '../../../i18n';
import { fonts, sizes, spacing } from '../../../theme';
import { type SongForm, updateFormValues } from '../form/songForm';
import type { Conversion } from '../form/useConversion';
import { SectionSheet } from '../SectionSheet';
import { InsertBar } from './InsertBar';
import { useBodyInput } from './useBodyInput';

interface TextTabProps {
  form: SongForm;
  conversion: Conversion;
  onFocusChange: (isFocused: boolean) => void;
}

/** Edits the body as text. */
export function TextTab({ form, conversion, onFocusChange }: TextTabProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field } = useController({ control, name: 'body' });
  const [key, notation] = useWatch({ control, name: ['key', 'notation'] });
  const { inputProps, cursorIndex, insertText } = useBodyInput(form, conversion);
  const [isSectionSheetOpen, setIsSectionSheetOpen] = useState(false);
  const exampleTag = formatDirective('section', `${SECTION_NAMES.verse[useLanguage()]} 1`);
  const precedingLines = field.value.slice(0, cursorIndex).split('\n');

  function insertChord(chord: string): void {
    const bracket = `[${formatKey(chord, notation)}]`;
    // A later suggestion must not change the pitch of the chord that the user chose.
    if (hasPlainB(bracket)) updateFormValues(form, { notationSource: 'user' });
    insertText(bracket);
  }

  return (
    <>
      <AppTextInput
        {...inputProps}
        multiline
        aria-label={t('editor.body')}
        value={field.value}
        placeholder={`${t('editor.bodyPlaceholder')}\n\n${exampleTag}\n${t('editor.bodyExample')}`}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        textAlignVertical="top"
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
      <InsertBar
        chordKey={getKeyAfterLines(precedingLines, { key, notation })}
        onInsertChord={insertChord}
        onAddSection={() => setIsSectionSheetOpen(true)}
      />
      <SectionSheet
        body={field.value}
        isOpen={isSectionSheetOpen}
        onClose={() => setIsSectionSheetOpen(false)}
        onSelect={name => insertText(`${formatDirective('section', name)}\n`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.mono,
    fontSize: 14,
    lineHeight: 25,
  },
});
