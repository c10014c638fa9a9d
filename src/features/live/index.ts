export { LiveContext } from './contexts';
export * from './join/DiscoveryBanner';
export * from './join/JoinByAddressButton';
export * from './join/LiveBanner';
export * from './service/liveService';
export * from './start/PlaylistLiveActions';
export * from './view/LiveView';
