import { Easing } from 'react-native-reanimated';

export const durationsMs = { short: 150, medium: 200, long: 260 } as const;

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation when the user reduces motion. */
export const timings = {
  short: { duration: durationsMs.short, easing },
  medium: { duration: durationsMs.medium, easing },
  long: { duration: durationsMs.long, easing },
} as const;
