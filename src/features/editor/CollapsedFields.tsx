import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { formatKey } from '../../chart';
import { AppText, Icon } from '../../components';
import { createThemedStyles, layoutStyles, opacities, sizes, spacing } from '../../theme';
import { useUser } from '../auth';
import type { SongForm } from './form/songForm';

/** Replaces the title and details above the keyboard, and dismisses it: iOS has no key for that. */
export function CollapsedFields({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userNotation = useUser(user => user.notation);
  const [title, key] = useWatch({ control: form.control, name: ['title', 'key'] });

  return (
    <Pressable
      role="button"
      aria-label={t('editor.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <AppText color="textSecondary" numberOfLines={1} style={layoutStyles.fill}>
        {title || t('editor.untitled')}
      </AppText>
      <AppText variant="chord" color="accent">
        {formatKey(key, userNotation)}
      </AppText>
      <Icon source={KeyboardOff} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.compactTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  pressed: { opacity: opacities.pressed },
}));
