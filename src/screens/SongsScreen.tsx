import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SearchField, SegmentedControl } from '../components';
import { useActiveBand, useCanEdit } from '../features/bands';
import { SyncBanner } from '../features/pendingChanges';
import { BandSongList } from '../features/songs';
import { sizes, spacing } from '../theme';
import { TabScreenLayout } from './TabScreenLayout';

const SOURCES = ['band', 'shared'] as const;

export function SongsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const band = useActiveBand();
  const canEdit = useCanEdit(band.id);
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<(typeof SOURCES)[number]>('band');
  const listedBandId = source === 'band' ? band.id : null;

  function openEditor(): void {
    setSource('band');
    navigation.navigate('SongEditor', {});
  }

  return (
    <TabScreenLayout
      title={t('songs.title')}
      action={
        canEdit && (
          <IconButton
            variant="filled"
            icon={Plus}
            label={t('songs.newSong')}
            onPress={openEditor}
          />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t('songs.searchPlaceholder')}
          onChangeText={setQuery}
        />
        <SegmentedControl
          label={t('songs.source')}
          options={SOURCES.map(value => ({ value, label: t(`songs.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      </View>
      <SyncBanner />
      <BandSongList
        key={listedBandId}
        bandId={listedBandId}
        query={query}
        onOpenSong={songId => navigation.navigate('Song', { songId })}
        onCreateSong={openEditor}
      />
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
