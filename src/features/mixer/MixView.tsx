import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, ScreenTitle, SectionLabel, SettingsLinkRow, Skeleton } from '../../components';
import type { MixState } from '../../platform/mixer';
import { sizes, spacing } from '../../theme';
import { BusList } from './BusList';
import { BusRow } from './BusRow';
import { Fader } from './Fader';
import { getMixerTitle } from './labels';
import { useMixerService } from './MixerContext';

export function MixView({ mix }: { mix: MixState | null }): ReactElement {
  const { t } = useTranslation();
  const { selection, searchMixers, selectBus } = useMixerService();
  const { mixer, busNumber } = useStore(selection);
  const { buses = [], channels = [], status } = mix ?? {};
  const bus = buses.find(({ number }) => number === busNumber);
  const isChoosingBus = !bus && buses.length > 0;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenTitle title={t('mixer.title')} />
        <View style={styles.selection}>
          {mixer && (
            <SettingsLinkRow
              label={t('mixer.mixer')}
              value={getMixerTitle(mixer)}
              detail={mixer.model}
              onPress={() => searchMixers(null)}
            />
          )}
          {bus && <BusRow bus={bus} buses={buses} />}
        </View>
        {isChoosingBus && (
          <>
            <SectionLabel>{t('mixer.chooseBus')}</SectionLabel>
            <BusList buses={buses} onSelect={selectBus} />
          </>
        )}
        {!isChoosingBus && channels.length === 0 && <Skeleton />}
        {channels.map(channel => (
          <Fader key={`${busNumber}/${channel.number}`} {...channel} />
        ))}
      </ScrollView>
      {/* Below the list, where it does not shift another fader under the finger. */}
      {status === 'notResponding' && (
        <Banner tone="error" icon={WifiOff} message={t('mixer.reconnecting')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  selection: { paddingHorizontal: sizes.screenMargin, marginBottom: spacing.sm },
});
