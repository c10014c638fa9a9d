import Music from 'lucide-react-native/icons/music';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Song } from '../../api';
import {
  BottomSheet,
  Button,
  CheckboxIcon,
  EmptyState,
  ErrorText,
  SearchField,
  type SheetProps,
} from '../../components';
import { layoutStyles } from '../../theme';
import { SongRow } from './SongRow';
import { SongSearchResults } from './SongSearchResults';

interface SongPickerSheetProps extends SheetProps {
  songs: readonly Song[];
  /** Selecting more than `count` songs shows `message` and disables the button. */
  limit?: { count: number; message: string };
  /** Receives the ids in the order of selection. */
  onSubmit: (songIds: string[]) => void;
}

export function SongPickerSheet({
  songs,
  limit,
  onSubmit,
  isOpen,
  onClose,
}: SongPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  const errorMessage = limit && count > limit.count ? limit.message : null;

  useEffect(() => {
    if (!isOpen) return;
    setQuery('');
    setSelectedIds([]);
  }, [isOpen]);

  function toggleSong(songId: string): void {
    setSelectedIds(ids =>
      ids.includes(songId) ? ids.filter(id => id !== songId) : [...ids, songId],
    );
  }

  function renderSong(song: Song, resultQuery: string): ReactElement {
    const isSelected = selectedIds.includes(song.id);
    return (
      <SongRow
        role="checkbox"
        aria-checked={isSelected}
        song={song}
        query={resultQuery}
        trailing={<CheckboxIcon isChecked={isSelected} />}
        onPress={() => toggleSong(song.id)}
      />
    );
  }

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label={count === 0 ? t('playlists.addSongs') : t('playlists.picker.add', { count })}
        isDisabled={count === 0 || errorMessage !== null}
        onPress={() => {
          onSubmit(selectedIds);
          onClose();
        }}
      />
    </>
  );

  return (
    <BottomSheet
      layout="fill"
      title={t('playlists.addSongs')}
      footer={footer}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View style={layoutStyles.screenPadding}>
        <SearchField
          value={query}
          placeholder={t('songs.searchPlaceholder')}
          onChangeText={setQuery}
        />
      </View>
      <View style={layoutStyles.fill}>
        {songs.length === 0 ? (
          <EmptyState
            icon={Music}
            title={t('songs.emptyTitle')}
            message={t('playlists.picker.emptyMessage')}
          />
        ) : (
          <SongSearchResults songs={songs} query={query} renderSong={renderSong} />
        )}
      </View>
    </BottomSheet>
  );
}
