import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKey } from '../../chart';
import { AppText } from '../../components';
import { useUser } from '../auth';

/** The key at the end of a row, in the user's note names. */
export function KeyLabel({ songKey }: { songKey: string }): ReactElement {
  const { t } = useTranslation();
  const keyName = useUser(user => formatKey(songKey, user.notation));
  return (
    <AppText
      variant="chord"
      color="accent"
      align="right"
      accessibilityLabel={t('songs.keyLabel', { key: keyName })}
      style={styles.label}
    >
      {keyName}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 28 },
});
