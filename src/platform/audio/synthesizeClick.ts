import type { Accent, ClickSound, Timbre } from './audioEngine';

interface SampleInput {
  /** Seconds since the onset. */
  time: number;
  /** High-passed noise from -1 to 1. */
  noise: number;
  accent: Accent;
}

interface Voice {
  /** Below 0.2, the beat interval at 300 BPM, so that clicks never sum and clip. */
  durationSeconds: number;
  /** The peak of a primary accent, chosen so that all timbres are about equally loud. */
  peakAmplitude: number;
  getSample(input: SampleInput): number;
}

const ACCENT_GAINS: Record<Accent, number> = { primary: 1, secondary: 0.75, none: 0.56 };
const ACCENT_PITCH_RATIOS: Record<Accent, number> = { primary: 1.5, secondary: 1.25, none: 1 };
const FADE_OUT_SECONDS = 0.008;
const NOISE_MODULUS = 2_147_483_647;
const NOISE_MULTIPLIER = 48_271;

function getSine(time: number, frequencyHz: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * time);
}

function getDecay(time: number, timeConstantSeconds: number): number {
  return Math.exp(-time / timeConstantSeconds);
}

/** A decaying sine whose pitch rises with the accent. */
function getPartial(input: SampleInput, frequencyHz: number, decaySeconds: number): number {
  const pitchHz = frequencyHz * ACCENT_PITCH_RATIOS[input.accent];
  return getSine(input.time, pitchHz) * getDecay(input.time, decaySeconds);
}

/** Rounds off the peaks of a noisy sound, which makes it louder at the same peak amplitude. */
function saturateSample(sample: number): number {
  return Math.tanh(1.5 * sample);
}

function getHiHatSample(input: SampleInput): number {
  const decaySeconds = input.accent === 'primary' ? 0.04 : 0.03;
  const ringing = getPartial(input, 4_300, decaySeconds) + getPartial(input, 5_870, decaySeconds);
  return saturateSample(input.noise * getDecay(input.time, decaySeconds) + 0.2 * ringing);
}

/** An accent adds a kick to the snare, because a phone speaker barely reproduces a kick alone. */
function getDrumsSample(input: SampleInput): number {
  const { time, noise, accent } = input;
  const shell = 0.7 * getPartial(input, 210, 0.035) + 0.7 * getPartial(input, 370, 0.03);
  const snare = shell + noise * getDecay(time, 0.035);
  if (accent !== 'primary') return saturateSample(snare);
  const kick = getSine(time, 70 + 90 * getDecay(time, 0.03)) * getDecay(time, 0.05);
  return saturateSample(snare + 0.6 * kick);
}

const VOICES: Record<Timbre, Voice> = {
  click: {
    durationSeconds: 0.05,
    peakAmplitude: 0.95,
    getSample: input => getPartial(input, 2_400, 0.009) + 0.3 * getPartial(input, 4_100, 0.003),
  },
  wood: {
    durationSeconds: 0.09,
    peakAmplitude: 0.95,
    getSample: input => getPartial(input, 720, 0.018) + 0.5 * getPartial(input, 1_870, 0.008),
  },
  hiHat: { durationSeconds: 0.16, peakAmplitude: 0.95, getSample: getHiHatSample },
  drums: { durationSeconds: 0.18, peakAmplitude: 0.95, getSample: getDrumsSample },
  beep: {
    durationSeconds: 0.06,
    peakAmplitude: 0.33,
    getSample: input => getPartial(input, 1_175, 0.15),
  },
};

/** The sequence is fixed, so that a sound is identical on every run. */
function createNoiseGenerator(): () => number {
  let state = NOISE_MULTIPLIER;
  return () => {
    const previousState = state;
    state = (state * NOISE_MULTIPLIER) % NOISE_MODULUS;
    return (state - previousState) / NOISE_MODULUS;
  };
}

/** Returns mono samples that begin at the onset and fade to silence. */
export function synthesizeClick(
  { timbre, accent }: ClickSound,
  sampleRate: number,
): Float32Array<ArrayBuffer> {
  const { durationSeconds, peakAmplitude, getSample } = VOICES[timbre];
  const generateNoise = createNoiseGenerator();
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate)).map((_, index) => {
    const time = index / sampleRate;
    const fadeGain = Math.min(1, (durationSeconds - time) / FADE_OUT_SECONDS);
    return fadeGain * getSample({ time, noise: generateNoise(), accent });
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = (peakAmplitude * ACCENT_GAINS[accent]) / peak;
  return samples.map(sample => sample * gain);
}
