import type { HapticEffect, Haptics } from '../../src/platform';

export interface FakeHaptics extends Haptics {
  /** Oldest first. */
  readonly triggeredEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredEffects: HapticEffect[] = [];

  return {
    triggeredEffects,
    trigger(effect) {
      triggeredEffects.push(effect);
    },
  };
}
