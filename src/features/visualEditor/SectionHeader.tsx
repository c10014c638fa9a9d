import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Icon, IconButton } from '../../components';
import { createThemedStyles, layoutStyles, opacities, sizes, spacing } from '../../theme';
import { useEditor } from './contexts';
import { Draggable } from './drag/Draggable';

interface SectionHeaderProps {
  name: string;
  sectionIndex: number;
  lineCount: number;
  canMove: boolean;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export const SectionHeader = memo(function SectionHeader({
  name,
  sectionIndex,
  lineCount,
  canMove,
  isExpanded,
  onExpandedChange,
}: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useEditor();
  const openMenu = (): void => openSheet({ type: 'sectionMenu', sectionIndex });

  return (
    <View style={[styles.header, isExpanded && styles.expandedHeader]}>
      {canMove && (
        <Draggable
          axis="vertical"
          label={t('visualEditor.moveSection', { name })}
          getItem={() => ({ type: 'section', label: name, sectionIndex })}
          onPress={openMenu}
          style={styles.handle}
        >
          <Icon source={GripVertical} color="textSecondary" />
        </Draggable>
      )}
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        style={({ pressed }) => [styles.title, pressed && styles.pressed]}
      >
        <AppText testID="sectionName" variant="heading" numberOfLines={2} style={layoutStyles.fill}>
          {name}
        </AppText>
        {!isExpanded && (
          <AppText variant="caption" color="textSecondary">
            {t('visualEditor.lineCount', { count: lineCount })}
          </AppText>
        )}
        <Icon source={isExpanded ? ChevronUp : ChevronDown} size={sizes.smallIcon} />
      </Pressable>
      {isExpanded && (
        <IconButton
          icon={Ellipsis}
          label={t('visualEditor.sectionMenu', { name })}
          onPress={openMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  expandedHeader: { borderBottomColor: colors.text },
  handle: {
    width: sizes.compactTouchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.md,
  },
  title: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
  menuButton: { marginLeft: spacing.xs, marginRight: -spacing.md },
}));
