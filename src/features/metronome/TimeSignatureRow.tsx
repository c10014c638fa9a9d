import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SettingsChoiceRow } from '../../components';
import { sizes } from '../../theme';
import { useMetronome, useMetronomeService } from './contexts';

const NARROW_SCREEN_VALUES = ['3/4', '4/4', '6/8'];
const COMMON_VALUES = ['2/4', ...NARROW_SCREEN_VALUES];
const ALL_VALUES = [...COMMON_VALUES, '2/2', '5/4', '6/4', '7/4', '3/8', '7/8', '9/8', '12/8'];
const EXPAND_VALUE = 'expand';

export function TimeSignatureRow(): ReactElement {
  const { t } = useTranslation();
  const { setTimeSignature } = useMetronomeService();
  const timeSignature = useMetronome(state => state.timeSignature);
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useWindowDimensions().width <= sizes.narrowScreenWidth;
  const collapsedValues = isNarrow ? NARROW_SCREEN_VALUES : COMMON_VALUES;
  const values = new Set([...(isExpanded ? ALL_VALUES : collapsedValues), timeSignature]);
  const options = Array.from(values, value => ({ value, label: value }));
  const expandOption = {
    value: EXPAND_VALUE,
    label: '…',
    accessibilityLabel: t('metronome.moreTimeSignatures'),
  };

  return (
    <SettingsChoiceRow
      label={t('metronome.timeSignature')}
      options={isExpanded ? options : [...options, expandOption]}
      value={timeSignature}
      onChange={value => (value === EXPAND_VALUE ? setIsExpanded(true) : setTimeSignature(value))}
    />
  );
}
