export {
  type ChartPreferencesService,
  createChartPreferencesService,
} from './chartPreferencesService';
export * from './ChartHeader';
export * from './toolbar/ChartToolbar';
export * from './ChartView';
export {
  ChartPreferencesContext,
  useChartPreferences,
  useChartPreferencesService,
} from './contexts';
export * from './toolbar/KeyPicker';
export * from './MissingSongView';
export * from './SongView';
export * from './lines/ChartSample';
export * from './toolbar/NoteNamesRow';
export * from './toolbar/TextSizeRow';
export * from './useChartDisplay';
export * from './KeyNotices';
export { isPlayableSection, type SectionFocus } from './sections/sectionFocus';
