export { FootControllerContext } from './contexts';
export * from './PedalActions';
export * from './service/footControllerService';
export * from './settings/FootControllerSettingsRow';
export * from './settings/FootControllerView';
export * from './usePedalDisconnectToast';
