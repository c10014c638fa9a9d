export {
  type ChartPreferencesService,
  createChartPreferencesService,
} from './chartPreferencesService';
export { ChartPreferencesContext } from './contexts';
export * from './KeyPicker';
export * from './MissingSongView';
export * from './SongView';
export * from './ChartSample';
export * from './NoteNamesRow';
export * from './TextSizeRow';
