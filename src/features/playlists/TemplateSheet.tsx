import LayoutList from 'lucide-react-native/icons/layout-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { BottomSheet, Button, EmptyState, type SheetProps } from '../../components';
import { PlaylistRow } from './PlaylistRow';

interface TemplateSheetProps extends SheetProps {
  templates: readonly Playlist[];
  today: string;
  onCreatePlaylist: (templateId?: string) => void;
}

export function TemplateSheet({
  templates,
  today,
  onCreatePlaylist,
  isOpen,
  onClose,
}: TemplateSheetProps): ReactElement {
  const { t } = useTranslation();

  function createPlaylist(templateId?: string): void {
    onClose();
    onCreatePlaylist(templateId);
  }

  return (
    <BottomSheet
      layout="rows"
      title={t('playlists.groups.templates')}
      isOpen={isOpen}
      onClose={onClose}
    >
      {templates.map(template => (
        <PlaylistRow
          key={template.id}
          playlist={template}
          today={today}
          onPress={() => createPlaylist(template.id)}
        />
      ))}
      {templates.length === 0 && (
        <EmptyState
          icon={LayoutList}
          title={t('playlists.noTemplates.title')}
          message={t('playlists.noTemplates.message')}
        >
          <Button label={t('playlists.newPlaylist')} onPress={createPlaylist} />
        </EmptyState>
      )}
    </BottomSheet>
  );
}
