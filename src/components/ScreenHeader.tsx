import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  label: string;
  onBack: () => void;
  /** `back` is followed by icon buttons; `close` heads an editor and is followed by a Button. */
  variant?: 'back' | 'close';
}

/** The top bar of a pushed screen. `children` are its actions. */
export function ScreenHeader({
  label,
  onBack,
  variant = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isEditor = variant === 'close';
  return (
    <View style={[styles.header, isEditor && styles.editorHeader]}>
      <IconButton
        icon={isEditor ? X : ChevronLeft}
        label={t(`common.${variant}`)}
        onPress={onBack}
      />
      <AppText variant="label" color="textSecondary" numberOfLines={1} style={layoutStyles.fill}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingTop: spacing.xs,
  },
  editorHeader: { paddingRight: sizes.screenMargin },
});
