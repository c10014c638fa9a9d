import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKey, getShapeKey } from '../../chart';
import { AppText } from '../../components';
import type { ChartDisplay } from './useChartDisplay';

/** Says where the displayed chords differ from the band's: a personal key and a capo. */
export function KeyNotices({
  options,
  bandKey,
}: Pick<ChartDisplay, 'options' | 'bandKey'>): ReactElement {
  const { t } = useTranslation();
  const shapeKey = formatKey(getShapeKey(options), options.notation);
  return (
    <>
      {bandKey !== undefined && bandKey !== options.displayKey && (
        <AppText variant="value" color="accent" style={styles.notice}>
          {t('chartView.personalKey', {
            key: formatKey(options.displayKey, options.notation),
            bandKey: formatKey(bandKey, options.notation),
          })}
        </AppText>
      )}
      {options.capo > 0 && options.mode === 'chords' && (
        <AppText variant="value" color="accent" style={styles.notice}>
          {t('chartView.capoShapes', { fret: options.capo, shapeKey })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 2 },
});
