import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCIDENTAL_SIGNS } from '../../../chart';
import { SettingsChoiceRow } from '../../../components';
import type { ChartDisplay } from '../useChartDisplay';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

const SPELLINGS = ['byKey', 'sharps', 'flats'] as const;

/** Shows signs on a narrow phone, where the three names would wrap. */
export function SpellingRow({ display }: { display: ChartDisplay }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const options = SPELLINGS.map(value => {
    const name = t(`chartView.spellings.${value}`);
    const label = isNarrow && value !== 'byKey' ? ACCIDENTAL_SIGNS[value] : name;
    return { value, label, accessibilityLabel: name };
  });

  return (
    <SettingsChoiceRow
      preservesCase={isNarrow}
      label={t('chartView.spelling')}
      options={options}
      value={display.options.spelling}
      onChange={display.setSpelling}
    />
  );
}
