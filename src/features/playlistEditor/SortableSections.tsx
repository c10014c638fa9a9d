import { type ReactElement, useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { usePlatform } from '../../platform';
import { durationsMs } from '../../theme';
import { AddSongsButton } from './AddSongsButton';
import { ItemRow } from './ItemRow';
import { SectionHeader } from './SectionHeader';
import { applyRowOrder, createRows, type SortableRow } from './sortableRows';
import type { SectionsEditor } from './useSectionsEditor';

interface SortableSectionsProps {
  editor: SectionsEditor;
  /** Scrolls while a song is dragged near its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

const DRAG_OPTIONS = {
  customHandle: true,
  overDrag: 'vertical',
  enableActiveItemSnap: false,
  dragActivationDelay: 0,
  dragActivationFailOffset: 48,
  activeItemScale: 1.02,
  inactiveItemOpacity: 1,
  activationAnimationDuration: durationsMs.short,
  dropAnimationDuration: durationsMs.medium,
  itemEntering: null,
  itemExiting: null,
} as const;

export function SortableSections({ editor, scrollViewRef }: SortableSectionsProps): ReactElement {
  const { haptics } = usePlatform();
  const { sections } = editor;
  const rows = useMemo(() => createRows(sections), [sections]);
  const firstSection = sections[0];
  const lastSection = sections[sections.length - 1];

  function renderRow({ item: row }: { item: SortableRow }): ReactElement {
    if (row.type === 'item') return <ItemRow item={row.item} editor={editor} />;
    return (
      <>
        <AddSongsButton section={row.previousSection} editor={editor} />
        <SectionHeader section={row.section} editor={editor} />
      </>
    );
  }

  return (
    <>
      {firstSection && <SectionHeader section={firstSection} editor={editor} />}
      {rows.length > 0 && (
        <Sortable.Grid
          {...DRAG_OPTIONS}
          data={rows}
          renderItem={renderRow}
          scrollableRef={scrollViewRef}
          onDragStart={() => haptics.trigger('impact')}
          onDragEnd={({ data }) => {
            haptics.trigger('impact');
            editor.setSections(applyRowOrder(sections, data));
          }}
        />
      )}
      {lastSection && <AddSongsButton section={lastSection} editor={editor} />}
    </>
  );
}
