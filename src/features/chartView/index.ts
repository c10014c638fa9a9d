export {
  type ChartPreferencesService,
  createChartPreferencesService,
} from './chartPreferencesService';
export * from './ChartHeader';
export * from './ChartToolbar';
export * from './ChartView';
export {
  ChartPreferencesContext,
  useChartPreferences,
  useChartPreferencesService,
} from './contexts';
export * from './KeyPicker';
export * from './MissingSongView';
export * from './SongView';
export * from './ChartSample';
export * from './NoteNamesRow';
export * from './TextSizeRow';
export * from './useChartDisplay';
export * from './KeyNotices';
export { isPlayableSection, type SectionFocus } from './sectionFocus';
