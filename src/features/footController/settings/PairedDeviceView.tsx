import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, ScreenTitle, SectionLabel } from '../../../components';
import type { MidiDevice } from '../../../platform/midi';
import { sizes, spacing } from '../../../theme';
import { useActiveBand, useCanEdit } from '../../bands';
import { useFootControllerService } from '../contexts';
import { GENERAL_ACTIONS, LEADER_ACTIONS } from '../service/mappings';
import { ActionRow } from './ActionRow';
import { DeviceStatus } from './DeviceStatus';

export function PairedDeviceView({ device }: { device: MidiDevice }): ReactElement {
  const { t } = useTranslation();
  const { mapper } = useFootControllerService();
  const canLead = useCanEdit(useActiveBand().id);

  useEffect(() => () => mapper.setLearningAction(null), [mapper]);

  return (
    <ScrollView>
      <ScreenTitle title={t('footController.title')} />
      <DeviceStatus device={device} />
      <SectionLabel>{t('footController.generalActions')}</SectionLabel>
      {GENERAL_ACTIONS.map(action => (
        <ActionRow key={action} action={action} />
      ))}
      {canLead && (
        <>
          <SectionLabel>{t('footController.leaderActions')}</SectionLabel>
          {LEADER_ACTIONS.map(action => (
            <ActionRow key={action} action={action} />
          ))}
        </>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('footController.hint')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.lg },
});
