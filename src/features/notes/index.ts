export { NotesContext } from './contexts';
export * from './InlineNote';
export * from './NotesButton';
export * from './NoteSheetsProvider';
export * from './notesService';
export * from './useChartNotes';
