import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';

import { SegmentedControl, TextPromptSheet } from '../../components';
import { useTimersService } from './contexts';
import { MINUTE_MS, parseDurationMs } from './duration';

const PRESETS = [1, 3, 5, 10].map(minutes => ({
  value: minutes * MINUTE_MS,
  label: String(minutes),
}));

export function DurationPicker(): ReactElement {
  const { t } = useTranslation();
  const { store, setCountdownDuration } = useTimersService();
  const durationMs = useStore(store, state => state.countdownDurationMs);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      <SegmentedControl<number | 'custom'>
        label={t('timers.minutes')}
        options={[...PRESETS, { value: 'custom', label: t('timers.custom') }]}
        value={PRESETS.some(preset => preset.value === durationMs) ? durationMs : 'custom'}
        onChange={value =>
          value === 'custom' ? setIsPromptOpen(true) : setCountdownDuration(value)
        }
      />
      <TextPromptSheet
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        title={t('timers.countdown.title')}
        field={{
          label: t('timers.minutes'),
          hint: t('timers.customHint'),
          keyboardType: 'numbers-and-punctuation',
        }}
        schema={z.string().refine(parseDurationMs, t('timers.customInvalid'))}
        submitLabel={t('timers.set')}
        onSubmit={text => setCountdownDuration(parseDurationMs(text) ?? durationMs)}
      />
    </>
  );
}
