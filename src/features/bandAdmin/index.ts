export * from './BandDetailsView';
export { MembersContext } from './contexts';
export { createMembersService, type MembersService } from './membersService';
export * from './RenameBandButton';
