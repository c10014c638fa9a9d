import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Icon, ListRow } from '../../components';
import { useLanguage } from '../../i18n';
import { sizes } from '../../theme';
import { useBands } from './contexts';

interface BandListProps {
  activeBandId?: string;
  onSelect: (bandId: string) => void;
}

export function BandList({ activeBandId, onSelect }: BandListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const bands = [...(useBands() ?? [])].sort((left, right) =>
    left.name.localeCompare(right.name, language),
  );

  return (
    <View>
      {bands.map(band => (
        <ListRow
          key={band.id}
          leading={<Avatar name={band.name} />}
          title={band.name}
          subtitle={
            band.isLive ? (
              <AppText variant="caption" color="accent">
                • {t('live.liveNow')}
              </AppText>
            ) : (
              t('bands.memberCount', { count: band.memberCount })
            )
          }
          accessibilityHint={band.id === activeBandId ? t('bands.currentBand') : undefined}
          trailing={
            <>
              <AppText variant="label" color="textSecondary">
                {t(`bands.roles.${band.role}`)}
              </AppText>
              {activeBandId !== undefined && (
                <View style={styles.check}>
                  {band.id === activeBandId && <Icon source={Check} />}
                </View>
              )}
            </>
          }
          onPress={() => onSelect(band.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { width: sizes.icon },
});
