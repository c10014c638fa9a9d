import { memo, type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ChordPosition } from '../../../chart';
import { useEditor } from '../contexts';
import { createViewRef, type RegisteredLine } from '../drag/layoutRegistry';
import { CHORD_ROW_HEIGHT_PT, LYRIC_ROW_HEIGHT_PT } from '../metrics';
import { LineCells } from './LineCells';

interface LyricLineProps {
  text: string;
  lineIndex: number;
  /** The line is not in the body until it receives a chord. */
  isNewLine?: boolean;
}

const INITIALLY_MOUNTED_LINE_COUNT = 20;

export const LyricLine = memo(function LyricLine({
  text,
  lineIndex,
  isNewLine,
}: LyricLineProps): ReactElement {
  const { store, drag } = useEditor();
  // Cells read `lineIndex` in event handlers only, so a line inserted above renders none of them.
  const [line] = useState<RegisteredLine>(() => ({ lineIndex, isNewLine, cells: new Map() }));
  useLayoutEffect(() => {
    line.lineIndex = lineIndex;
  }, [line, lineIndex]);

  function selectOwnPosition(position: ChordPosition | null): ChordPosition | null {
    return position?.lineIndex === lineIndex && position.isNewLine === isNewLine ? position : null;
  }
  const selection = useStore(store, state => selectOwnPosition(state.selection));
  const dropPosition = useStore(drag.store, state => {
    const target = state.drag?.target;
    return target?.type === 'cell' ? selectOwnPosition(target.position) : null;
  });
  const activePosition = dropPosition ?? selection;
  const isMounted = useStore(
    drag.lineWindow.store,
    ({ isMountedByLine }) =>
      text === '' || (isMountedByLine.get(line) ?? lineIndex < INITIALLY_MOUNTED_LINE_COUNT),
  );
  const heightRef = useRef(CHORD_ROW_HEIGHT_PT + LYRIC_ROW_HEIGHT_PT);

  return (
    <View
      ref={createViewRef(drag.registry.lines, line)}
      collapsable={false}
      testID="editorLine"
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      style={!isMounted && { height: heightRef.current }}
    >
      {isMounted && (
        <LineCells
          text={text}
          line={line}
          activeOffset={activePosition?.offset}
          activeChordIndex={activePosition?.chordIndex}
        />
      )}
    </View>
  );
});
