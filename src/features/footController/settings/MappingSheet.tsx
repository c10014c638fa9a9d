import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  type SheetProps,
  Switch,
  useValueWhileOpen,
} from '../../../components';
import { spacing } from '../../../theme';
import { useFootControllerService } from '../contexts';
import type { FootMapping } from '../service/mappings';
import { ControlLabel } from './ControlLabel';

interface MappingSheetProps extends SheetProps {
  title: string;
  mapping: FootMapping | undefined;
  onReassign: () => void;
}

export function MappingSheet({
  mapping: currentMapping,
  onReassign,
  ...sheetProps
}: MappingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { mapper } = useFootControllerService();
  const mapping = useValueWhileOpen(sheetProps.isOpen, currentMapping);
  if (!mapping) return null;

  const deleteMapping = (): void => {
    sheetProps.onClose();
    mapper.deleteMapping(mapping);
  };
  const reassignAction = (): void => {
    sheetProps.onClose();
    onReassign();
  };

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.control}>
        <AppText>{t('footController.settingsLabel')}</AppText>
        <ControlLabel mapping={mapping} />
      </View>
      {mapping.midiType === 'cc' && (
        <View>
          <Switch
            label={t('footController.latching')}
            isOn={mapping.isLatching}
            onChange={isLatching => mapper.saveMapping({ ...mapping, isLatching })}
          />
          <AppText variant="caption" color="textSecondary">
            {t('footController.latchingHint')}
          </AppText>
        </View>
      )}
      <View style={styles.actions}>
        <ButtonRow>
          <Button variant="outlined" label={t('footController.remove')} onPress={deleteMapping} />
          <Button label={t('footController.reassign')} onPress={reassignAction} />
        </ButtonRow>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { marginTop: spacing.xl },
});
