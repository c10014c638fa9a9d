import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaylistSection } from '../../api';
import { AppText, IconButton } from '../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../theme';
import type { SectionsEditor } from './useSectionsEditor';

interface SectionHeaderProps {
  section: PlaylistSection;
  editor: SectionsEditor;
}

export function SectionHeader({ section, editor }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" numberOfLines={2} style={layoutStyles.fill}>
        {section.name}
      </AppText>
      <IconButton
        icon={Ellipsis}
        label={t('playlists.editor.sectionMenu', { name: section.name })}
        onPress={() => editor.openOverlay('sectionMenu', section.id)}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.text,
  },
  menuButton: { marginRight: -spacing.md },
}));
