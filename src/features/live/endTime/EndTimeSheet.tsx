import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  IconButton,
  type SheetProps,
  TextButton,
} from '../../../components';
import { formatClockTime } from '../../../i18n';
import { layoutStyles, spacing } from '../../../theme';
import {
  countRemainingMinutes,
  createPlannedEnd,
  extendPlannedEnd,
  EXTENSION_MINUTES,
  formatRemainingTime,
  STEP_MINUTES,
} from './plannedEnd';

interface EndTimeSheetProps extends SheetProps {
  plannedEnd: string | null;
  onChange: (plannedEnd: string | null) => void;
}

const PRESET_MINUTES = [30, 45, 60, 90];

export function EndTimeSheet({
  plannedEnd,
  onChange,
  isOpen,
  onClose,
}: EndTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const canStepBack =
    plannedEnd !== null && countRemainingMinutes(plannedEnd, Date.now()) > STEP_MINUTES;

  function stepTime(minutes: number): void {
    onChange(createPlannedEnd(plannedEnd ? Date.parse(plannedEnd) : Date.now(), minutes));
  }

  const footer = (
    <ButtonRow>
      {plannedEnd !== null && (
        <Button
          variant="outlined"
          label={t('live.endTime.extend', { minutes: EXTENSION_MINUTES })}
          onPress={() => onChange(extendPlannedEnd(plannedEnd, Date.now()))}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <BottomSheet title={t('live.endTime.title')} footer={footer} isOpen={isOpen} onClose={onClose}>
      <View style={styles.stepper}>
        <IconButton
          variant="outlined"
          icon={Minus}
          label={t('live.endTime.earlier')}
          isDisabled={!canStepBack}
          onPress={() => stepTime(-STEP_MINUTES)}
        />
        <View accessible aria-live="polite" style={layoutStyles.fill}>
          <AppText variant="display" align="center">
            {plannedEnd ? formatClockTime(plannedEnd) : '– : –'}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {plannedEnd ? formatRemainingTime(t, plannedEnd, Date.now()) : t('live.endTime.none')}
          </AppText>
        </View>
        <IconButton
          variant="outlined"
          icon={Plus}
          label={t('live.endTime.later')}
          onPress={() => stepTime(STEP_MINUTES)}
        />
      </View>
      <ButtonRow>
        {PRESET_MINUTES.map(minutes => (
          <Button
            key={minutes}
            isCompact
            variant="outlined"
            label={t('live.duration.minutes', { minutes })}
            onPress={() => onChange(createPlannedEnd(Date.now(), minutes))}
          />
        ))}
      </ButtonRow>
      <TextButton variant="link" label={t('live.endTime.remove')} onPress={() => onChange(null)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.lg },
});
