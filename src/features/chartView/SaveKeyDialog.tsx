import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits, type Song } from '../../api';
import { type DisplayOptions, formatKey, transposeBody } from '../../chart';
import { ConfirmDialog, type SheetProps, showToast } from '../../components';
import { useSongsService } from '../songs';

interface SaveKeyDialogProps extends SheetProps {
  song: Song;
  options: DisplayOptions;
}

export function SaveKeyDialog({ song, options, ...sheetProps }: SaveKeyDialogProps): ReactElement {
  const { t } = useTranslation();
  const songs = useSongsService();
  const key = formatKey(options.displayKey, options.notation);
  const writtenKey = formatKey(song.key, options.notation);

  async function saveInDisplayKey(): Promise<void> {
    const keys = { sourceKey: song.key, targetKey: options.displayKey };
    const body = transposeBody(song.body, { ...keys, notation: song.notation });
    // Added sharps and flats lengthen the body.
    if (body.length > limits.bodyLength) {
      showToast(t('chartView.saveKey.tooLong', { limit: limits.bodyLength }));
      return;
    }
    await songs.updateSong(song, { key: options.displayKey, body });
    showToast(t('chartView.saveKey.done', { key }));
  }

  return (
    <ConfirmDialog
      {...sheetProps}
      title={t('chartView.saveKey.title', { key })}
      message={t('chartView.saveKey.message', { title: song.title, writtenKey, key })}
      confirmLabel={t('common.save')}
      onConfirm={saveInDisplayKey}
    />
  );
}
