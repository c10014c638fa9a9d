import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ListRow,
  ScreenTitle,
  SectionLabel,
  Skeleton,
  TextButton,
} from '../../components';
import { sizes, spacing } from '../../theme';
import { getMixerTitle } from './labels';
import { useMixerService } from './MixerContext';
import type { MixerSearch } from './mixerService';

interface SearchResultsProps {
  mixers: MixerSearch['mixers'];
  onEnterAddress: () => void;
}

export function SearchResults({ mixers, onEnterAddress }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { retry, selectMixer } = useMixerService();
  return (
    <ScrollView>
      <ScreenTitle title={t('mixer.title')} />
      <SectionLabel>{t(mixers ? 'mixer.chooseMixer' : 'mixer.searching')}</SectionLabel>
      {!mixers && <Skeleton rowCount={1} />}
      {mixers?.map(mixer => (
        <ListRow
          key={`${mixer.host}:${mixer.port}`}
          title={getMixerTitle(mixer)}
          subtitle={`${mixer.model} · ${mixer.host}`}
          hasChevron
          onPress={() => selectMixer(mixer)}
        />
      ))}
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {t('mixer.supportedModels')}
        </AppText>
        <Button variant="outlined" label={t('mixer.address.enter')} onPress={onEnterAddress} />
        {mixers && <TextButton label={t('mixer.searchAgain')} onPress={retry} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.lg },
});
