import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SegmentedControl } from '../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../theme';
import { EDITOR_TABS, type EditorTab } from './draftsService';
import type { SongForm } from './form/songForm';
import { useBodyHistory } from './form/useBodyHistory';
import type { Conversion } from './form/useConversion';

interface EditorToolbarProps {
  form: SongForm;
  conversion: Conversion;
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
}

/** The tabs, undo and redo. It holds the history, so it must stay mounted. */
export function EditorToolbar({
  form,
  conversion,
  tab,
  onTabChange,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const history = useBodyHistory(form, conversion, tab);
  return (
    <View style={styles.toolbar}>
      <View style={layoutStyles.fill}>
        <SegmentedControl
          label={t('editor.tabs.label')}
          options={EDITOR_TABS.map(value => ({ value, label: t(`editor.tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
      <IconButton
        icon={Undo2}
        label={t('editor.undoEdit')}
        isDisabled={!history.canUndo}
        onPress={history.undoEdit}
      />
      <IconButton
        icon={Redo2}
        label={t('editor.redoEdit')}
        isDisabled={!history.canRedo}
        onPress={history.redoEdit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.md,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
}));
