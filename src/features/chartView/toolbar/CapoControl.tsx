import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKey, getShapeKey, MAX_CAPO_FRET, suggestCapo } from '../../../chart';
import { AppText, IconButton, TextButton } from '../../../components';
import { layoutStyles, sizes, spacing } from '../../../theme';
import type { ChartDisplay } from '../useChartDisplay';

export function CapoControl({ display }: { display: ChartDisplay }): ReactElement {
  const { t } = useTranslation();
  const { options, setCapo } = display;
  const { capo, displayKey, notation } = options;
  const key = formatKey(displayKey, notation);
  const suggestion = capo === 0 ? suggestCapo(displayKey) : null;

  function describeCapo(fret: number, shapeKey: string): string {
    if (fret === 0) return t('chartView.capoUnneeded', { key });
    return t('chartView.capoHint', { fret, key, shapeKey: formatKey(shapeKey, notation) });
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('chartView.capoDown')}
          isDisabled={capo === 0}
          onPress={() => setCapo(capo - 1)}
        />
        <AppText align="center" aria-live="polite" style={layoutStyles.fill}>
          {capo === 0 ? t('chartView.noCapo') : t('chartView.capoFret', { fret: capo })}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('chartView.capoUp')}
          isDisabled={capo === MAX_CAPO_FRET}
          onPress={() => setCapo(capo + 1)}
        />
      </View>
      <View style={styles.hint}>
        {suggestion ? (
          <TextButton
            variant="link"
            label={describeCapo(suggestion.fret, suggestion.shapeKey)}
            onPress={() => setCapo(suggestion.fret)}
          />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {describeCapo(capo, getShapeKey(options))}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  hint: { minHeight: sizes.compactTouchTarget, alignItems: 'flex-start', justifyContent: 'center' },
});
