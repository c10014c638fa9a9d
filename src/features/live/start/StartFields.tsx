import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, SegmentedControl, SettingsLinkRow, SettingsRow } from '../../../components';
import { formatClockTime } from '../../../i18n';
import { spacing } from '../../../theme';
import { EndTimeSheet } from '../endTime/EndTimeSheet';
import { formatRemainingTime } from '../endTime/plannedEnd';
import type { LiveMode } from '../service/liveState';

interface StartFieldsProps {
  mode: LiveMode;
  isOffline: boolean;
  plannedEnd: string | null;
  onModeChange: (mode: LiveMode) => void;
  onPlannedEndChange: (plannedEnd: string | null) => void;
}

const MODES = ['internet', 'local'] as const;

export function StartFields({
  mode,
  isOffline,
  plannedEnd,
  onModeChange,
  onPlannedEndChange,
}: StartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow label={t('live.start.connect')}>
        <SegmentedControl
          label={t('live.start.connect')}
          options={MODES.map(value => ({ value, label: t(`live.modes.${value}`) }))}
          value={mode}
          onChange={onModeChange}
        />
        {isOffline && (
          <AppText variant="caption" color="accent" style={styles.hint}>
            {t('live.start.offline')}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t(`live.modeHints.${mode}`)}
        </AppText>
      </SettingsRow>
      <SettingsLinkRow
        label={t('live.endTime.title')}
        value={plannedEnd ? formatClockTime(plannedEnd) : t('live.endTime.none')}
        detail={plannedEnd ? formatRemainingTime(t, plannedEnd, Date.now()) : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <EndTimeSheet
        plannedEnd={plannedEnd}
        onChange={onPlannedEndChange}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.sm },
});
