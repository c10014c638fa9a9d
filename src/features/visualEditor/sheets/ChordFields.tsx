import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isValidBracketContent } from '../../../chart';
import { TextField } from '../../../components';
import { spacing } from '../../../theme';
import { ChordPicker } from './ChordPicker';

interface ChordFieldsProps {
  text: string;
  songKey: string;
  onChange: (text: string) => void;
}

/** The picker, and a text field for whatever it does not offer, such as `N.C.` or `G13`. */
export function ChordFields({ text, songKey, onChange }: ChordFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <ChordPicker text={text} songKey={songKey} onChange={onChange} />
      <TextField
        label={t('visualEditor.chordText')}
        value={text}
        errorMessage={isValidBracketContent(text.trim()) ? null : t('visualEditor.invalidChord')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
