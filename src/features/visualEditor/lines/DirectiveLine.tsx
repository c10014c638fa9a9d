import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKey, parseKey } from '../../../chart';
import { AppText } from '../../../components';
import { spacing } from '../../../theme';
import { useEditor } from '../contexts';

/** Shows a comment or a key change. Other directives stay in the body and are not shown. */
export function DirectiveLine({
  name,
  value,
}: {
  name: string;
  value: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { songNotation, userNotation } = useEditor();
  const key = name === 'key' ? parseKey(value, songNotation) : null;

  if (key) {
    return (
      <AppText variant="value" color="accent" style={styles.line}>
        {`${t('chartView.keyChange')} · ${formatKey(key.name, userNotation)}`}
      </AppText>
    );
  }
  if (name !== 'comment') return null;
  return (
    <AppText variant="note" color="textSecondary" style={styles.line}>
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
