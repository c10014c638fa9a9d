export * from './BandList';
export * from './bandsService';
export * from './BandSwitcher';
export * from './contexts';
export * from './CreateBandSheet';
export { formatInviteCode } from './inviteCode';
export * from './JoinBandSheet';
