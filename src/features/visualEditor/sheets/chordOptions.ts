import {
  type Accidentals,
  type Chord,
  formatNoteName,
  type Notation,
  type Note,
  SEMITONES_PER_OCTAVE,
  spellPitch,
} from '../../../chart';

export const CHORD_PARTS = ['root', 'suffix', 'bass'] as const;
export type ChordPart = (typeof CHORD_PARTS)[number];

export interface ChordOption {
  /** Empty for a major triad's suffix and for no bass note. */
  label: string;
  isSelected: boolean;
  /** The chord after choosing this option. */
  chord: Chord;
}

const MAJOR_EXTENSIONS = '7 maj7 2 sus2 sus4 7sus4 add9 5 6 9 dim aug'.split(' ');
const MINOR_EXTENSIONS = ['7', '6', '9', '7b5'];

function getSuffixOptions(chord: Chord): ChordOption[] {
  const minorSuffix = chord.minorSuffix || 'm';
  return [
    { minorSuffix: '', extension: '' },
    ...['', ...MINOR_EXTENSIONS].map(extension => ({ minorSuffix, extension })),
    ...MAJOR_EXTENSIONS.map(extension => ({ minorSuffix: '', extension })),
  ].map(suffix => ({
    label: suffix.minorSuffix + suffix.extension,
    isSelected: suffix.minorSuffix === chord.minorSuffix && suffix.extension === chord.extension,
    chord: { ...chord, ...suffix },
  }));
}

export function getChordOptions(
  chord: Chord,
  part: ChordPart,
  accidentals: Accidentals,
  notation: Notation,
): ChordOption[] {
  if (part === 'suffix') return getSuffixOptions(chord);

  const noteOptions = Array.from({ length: SEMITONES_PER_OCTAVE }, (_item, pitch) => {
    const note: Note = { pitch, name: spellPitch(pitch, accidentals) };
    return {
      label: formatNoteName(note.name, notation),
      isSelected: chord[part]?.name === note.name,
      chord: { ...chord, [part]: note },
    };
  });
  if (part === 'root') return noteOptions;
  return [...noteOptions, { label: '', isSelected: !chord.bass, chord: { ...chord, bass: null } }];
}
