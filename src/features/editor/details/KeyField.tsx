import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRelativeKey, parseKey } from '../../../chart';
import { AppText, SegmentedControl } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useUser } from '../../auth';
import { KeyPicker } from '../../chartView';
import { type SongForm, updateFormValues } from '../form/songForm';

const MODES = ['major', 'minor'] as const;
const WHITE_KEY_COUNT = 7;

export function KeyField({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation();
  const userNotation = useUser(user => user.notation);
  const key = useWatch({ control: form.control, name: 'key' });
  const mode = parseKey(key)?.isMinor ? 'minor' : 'major';

  function selectKey(selectedKey: string): void {
    updateFormValues(form, { key: selectedKey, keySource: 'user' });
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary">
          {t('editor.key')}
        </AppText>
        <SegmentedControl
          label={t('editor.mode')}
          options={MODES.map(value => ({ value, label: t(`editor.${value}`) }))}
          value={mode}
          onChange={selectedMode => selectKey(selectedMode === mode ? key : getRelativeKey(key))}
        />
      </View>
      <View style={styles.picker}>
        <KeyPicker
          selectedKey={key}
          writtenKey={key}
          notation={userNotation}
          onSelect={selectKey}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('editor.keyHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  picker: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WHITE_KEY_COUNT * sizes.compactTouchTarget,
  },
});
