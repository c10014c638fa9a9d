import { v4 as createUuid } from 'uuid';

import type { PlaylistItem, PlaylistSection } from '../../api';

export type Sections = PlaylistSection[];
/** -1 moves up and 1 moves down. */
export type MoveOffset = -1 | 1;

export function createSection(name: string): PlaylistSection {
  return { id: createUuid(), name, items: [] };
}

/** Returns a copy that shares no section id and no item id with `sections`. */
export function copySections(sections: Sections): Sections {
  return sections.map(({ name, items }) => ({
    ...createSection(name),
    items: items.map(item => ({ ...item, id: createUuid() })),
  }));
}

/** Returns `values` unchanged if the move would leave the array. */
export function moveValue<Value>(values: Value[], index: number, offset: MoveOffset): Value[] {
  const value = values[index];
  if (value === undefined || values[index + offset] === undefined) return values;
  const movedValues = values.filter((_value, valueIndex) => valueIndex !== index);
  movedValues.splice(index + offset, 0, value);
  return movedValues;
}

export function renameSection(sections: Sections, sectionId: string, name: string): Sections {
  return sections.map(section => (section.id === sectionId ? { ...section, name } : section));
}

function createItems(songIds: string[]): PlaylistItem[] {
  return songIds.map(songId => ({ id: createUuid(), songId, keyOverride: null }));
}

export function addSongs(sections: Sections, sectionId: string, songIds: string[]): Sections {
  const newItems = createItems(songIds);
  return sections.map(section =>
    section.id === sectionId ? { ...section, items: [...section.items, ...newItems] } : section,
  );
}

export function insertSongsAfter(sections: Sections, itemId: string, songIds: string[]): Sections {
  return sections.map(section => ({
    ...section,
    items: section.items.flatMap(item =>
      item.id === itemId ? [item, ...createItems(songIds)] : [item],
    ),
  }));
}

export function findItem(sections: Sections, itemId: string): PlaylistItem | undefined {
  return sections.flatMap(section => section.items).find(item => item.id === itemId);
}

export function removeItem(sections: Sections, itemId: string): Sections {
  return sections.map(section => ({
    ...section,
    items: section.items.filter(item => item.id !== itemId),
  }));
}

export function setKeyOverride(
  sections: Sections,
  itemId: string,
  keyOverride: string | null,
): Sections {
  return sections.map(section => ({
    ...section,
    items: section.items.map(item => (item.id === itemId ? { ...item, keyOverride } : item)),
  }));
}
