import { v4 as createUuid } from 'uuid';

import type { PlaylistItem, PlaylistSection } from '../../../api';

export function replaceItem(
  sections: PlaylistSection[],
  itemId: string,
  newItems: PlaylistItem[],
): PlaylistSection[] {
  return sections.map(section => ({
    ...section,
    items: section.items.flatMap(item => (item.id === itemId ? newItems : [item])),
  }));
}

export function insertSongsAfter(
  sections: PlaylistSection[],
  item: PlaylistItem,
  songIds: string[],
): PlaylistSection[] {
  const newItems = songIds.map(songId => ({ id: createUuid(), songId, keyOverride: null }));
  return replaceItem(sections, item.id, [item, ...newItems]);
}
