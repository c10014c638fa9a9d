import type { PlaylistItem, PlaylistSection } from '../../api';
import { type MoveOffset, moveValue, type Sections } from './sectionEdits';

/**
 * All sections form one sortable list. A boundary row holds both the end of one section and the
 * heading of the next, so every drop position lies inside a section.
 */
export type SortableRow =
  | { type: 'item'; id: string; item: PlaylistItem }
  | { type: 'boundary'; id: string; previousSection: PlaylistSection; section: PlaylistSection };

export function createRows(sections: Sections): SortableRow[] {
  return sections.flatMap((section, index): SortableRow[] => {
    const itemRows = section.items.map(item => ({ type: 'item' as const, id: item.id, item }));
    const previousSection = sections[index - 1];
    if (!previousSection) return itemRows;
    return [{ type: 'boundary', id: section.id, previousSection, section }, ...itemRows];
  });
}

export function applyRowOrder(sections: Sections, rows: SortableRow[]): Sections {
  const itemGroups: PlaylistItem[][] = [[]];
  for (const row of rows) {
    if (row.type === 'boundary') itemGroups.push([]);
    else itemGroups[itemGroups.length - 1]?.push(row.item);
  }
  return sections.map((section, index) => ({ ...section, items: itemGroups[index] ?? [] }));
}

/** At the edge of its section, the item moves into the adjacent section. */
export function moveItem(sections: Sections, itemId: string, offset: MoveOffset): Sections {
  const rows = createRows(sections);
  const index = rows.findIndex(row => row.id === itemId);
  return applyRowOrder(sections, moveValue(rows, index, offset));
}
