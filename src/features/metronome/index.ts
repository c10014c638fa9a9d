export { MetronomeContext, useMetronomeService } from './contexts';
export * from './MetronomeButton';
export {
  createMetronomeService,
  type MetronomeService,
  type MetronomeSong,
} from './metronomeService';
