import CircleOff from 'lucide-react-native/icons/circle-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow } from '../../components';
import { sizes } from '../../theme';
import { KeyLabel, SongIcon } from '../songs';
import { getBandKey, type PlaylistEntry } from './playlistEntries';

interface PlaylistEntryRowProps {
  entry: PlaylistEntry;
  isCurrent: boolean;
  onPress: () => void;
}

const ICON_SIZE = 36;

export function PlaylistEntryRow({
  entry: { item, song, index },
  isCurrent,
  onPress,
}: PlaylistEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const leading = (
    <>
      {isCurrent ? (
        <Icon source={Play} color="accent" size={sizes.smallIcon} />
      ) : (
        <AppText variant="value" color="textSecondary" style={styles.position}>
          {index + 1}
        </AppText>
      )}
      <View style={styles.icon}>
        {song ? (
          <SongIcon song={song} size={ICON_SIZE} displayKey={getBandKey(item, song)} />
        ) : (
          <Icon source={CircleOff} color="textTertiary" />
        )}
      </View>
    </>
  );
  return (
    <ListRow
      testID="playlistEntry"
      accessibilityState={{ selected: isCurrent }}
      leading={leading}
      title={
        song?.title ?? <AppText color="textTertiary">{t('playlists.deletedSong.title')}</AppText>
      }
      trailing={song && <KeyLabel songKey={getBandKey(item, song)} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: sizes.smallIcon },
  icon: { width: ICON_SIZE, alignItems: 'center' },
});
