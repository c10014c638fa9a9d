export { TimersContext } from './contexts';
export * from './TimersButton';
export * from './timersService';
