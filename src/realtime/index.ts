export {
  isConnectionFailure,
  type LiveContent,
  type LiveEvents,
  type LivePosition,
  type LiveRequests,
  type LiveSession,
  type LiveTransport,
} from './liveTransport';
export { browseLocalSessions, type DiscoveredSession } from './local/discovery';
export { type HostedSession, hostLocalSession } from './local/hostLocalSession';
export { joinLocalSession } from './local/joinLocalSession';
export { createSocketTransport } from './socketTransport';
