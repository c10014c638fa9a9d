import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText, ListRow, showToast } from '../../../components';
import { useConnectionState, useFootControllerService } from '../contexts';
import type { PedalAction } from '../service/mappings';
import { listDeviceMappings } from '../service/pedalMapper';
import { ControlLabel } from './ControlLabel';
import { LearningRow } from './LearningRow';
import { MappingSheet } from './MappingSheet';

export function ActionRow({ action }: { action: PedalAction }): ReactElement {
  const { t } = useTranslation();
  const { settingsStore, mapper } = useFootControllerService();
  const isConnected = useConnectionState() === 'connected';
  const isLearning = useStore(mapper.learningStore) === action;
  const mapping = useStore(settingsStore, settings =>
    listDeviceMappings(settings).find(candidate => candidate.action === action),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`footController.actions.${action}`);

  function startLearning(): void {
    if (isConnected) mapper.setLearningAction(action);
    else showToast(t('footController.connectFirst'));
  }

  const trailing = mapping ? (
    <ControlLabel mapping={mapping} />
  ) : (
    <AppText variant="caption" color="textSecondary">
      {t('footController.notSet')}
    </AppText>
  );

  return (
    <>
      {isLearning ? (
        <LearningRow title={title} onCancel={() => mapper.setLearningAction(null)} />
      ) : (
        <ListRow
          hasChevron
          title={title}
          trailing={trailing}
          onPress={mapping ? () => setIsSheetOpen(true) : startLearning}
        />
      )}
      <MappingSheet
        title={title}
        mapping={mapping}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onReassign={startLearning}
      />
    </>
  );
}
