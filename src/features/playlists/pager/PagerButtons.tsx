import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import type { PagerState } from './usePagerState';

/** The previous and next buttons, with `children` between them. */
export function PagerButtons({
  entries,
  index,
  selectIndex,
  children,
}: PropsWithChildren<PagerState>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={SkipBack}
        label={t('playlists.pager.previousSong')}
        isDisabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      {children}
      <IconButton
        icon={SkipForward}
        label={t('playlists.pager.nextSong')}
        isDisabled={index === entries.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </>
  );
}
