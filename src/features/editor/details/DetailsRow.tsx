import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatKey } from '../../../chart';
import { AppText, Icon } from '../../../components';
import { opacities, sizes, spacing } from '../../../theme';
import { useUser } from '../../auth';
import type { SongForm } from '../form/songForm';

interface DetailsRowProps {
  form: SongForm;
  onPress: () => void;
}

const SEPARATOR = '\u00a0·\u00a0';

export function DetailsRow({ form, onPress }: DetailsRowProps): ReactElement {
  const { t } = useTranslation();
  const userNotation = useUser(user => user.notation);
  const [author, key, bpm, timeSignature] = useWatch({
    control: form.control,
    name: ['author', 'key', 'bpm', 'timeSignature'],
  });
  const details = [formatKey(key, userNotation), bpm && `${bpm} ${t('editor.bpm')}`, timeSignature];

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.summary}>
        {/* Only the author is truncated, so that the suggested key stays visible. */}
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.author}>
          {author}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.details}>
          {(author && SEPARATOR) + details.filter(Boolean).join(SEPARATOR)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('editor.details')}
      </AppText>
      <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.compactTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  summary: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  author: { flexShrink: 1 },
  details: { flexShrink: 0 },
});
