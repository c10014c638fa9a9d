export const CHIP_HEIGHT_PT = 30;
/** Reserved above every row of lyrics, so that a drop moves no other line. */
export const CHORD_ROW_HEIGHT_PT = 36;
export const LYRIC_ROW_HEIGHT_PT = 29;
export const WRAP_INDENT_PT = 16;
/** The largest system font scale at which a chord fits its chip. */
export const MAX_CHORD_FONT_SCALE = 1.25;
