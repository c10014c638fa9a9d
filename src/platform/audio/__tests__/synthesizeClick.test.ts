import { TIMBRES } from '../audioEngine';
import { synthesizeClick } from '../synthesizeClick';

const SAMPLE_RATE = 48_000;
// A spacing of 5 Hz resolves a sound of up to 0.2 s.
const FREQUENCIES_HZ = Array.from({ length: 3_200 }, (_, index) => 5 * (index + 1));

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The Goertzel algorithm. */
function getPower(samples, frequencyHz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let current = 0;
  let previous = 0;
  for (let index = 0; index < samples.length; index++) {
    const next = samples[index] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** The amplitude response of IEC 61672 A-weighting. */
function getAWeight(frequencyHz) {
  const getPoleTerm = poleHz => frequencyHz ** 2 + poleHz ** 2;
  const midTerm = Math.sqrt(getPoleTerm(107.7) * getPoleTerm(737.9));
  return (12_194 ** 2 * frequencyHz ** 4) / (getPoleTerm(20.6) * midTerm * getPoleTerm(12_194));
}

function analyzeSound(timbre, accent) {
  const samples = synthesizeClick({ timbre, accent }, SAMPLE_RATE);
  const powers = FREQUENCIES_HZ.map(frequencyHz => getPower(samples, frequencyHz));
  const sumWeighted = getWeight =>
    sumValues(powers.map((power, index) => power * getWeight(FREQUENCIES_HZ[index])));
  return {
    levelDb: 10 * Math.log10(sumWeighted(frequencyHz => getAWeight(frequencyHz) ** 2)),
    centroidOctave: sumWeighted(Math.log2) / sumValues(powers),
  };
}

describe.each(TIMBRES)('%s', timbre => {
  it.each([16_000, 44_100, 48_000])('does not clip at %i Hz', sampleRate => {
    const samples = synthesizeClick({ timbre, accent: 'primary' }, sampleRate);

    expect(Math.max(...samples.map(Math.abs))).toBeLessThan(1);
  });

  it('fades out within one beat at 300 BPM', () => {
    const samples = synthesizeClick({ timbre, accent: 'primary' }, SAMPLE_RATE);

    expect(samples.length / SAMPLE_RATE).toBeLessThan(0.2);
    expect(Math.abs(samples.at(-1))).toBeLessThan(0.001);
  });

  it('is at least 2 dB louder at each level of accent', () => {
    const [none, secondary, primary] = ['none', 'secondary', 'primary'].map(
      accent => analyzeSound(timbre, accent).levelDb,
    );

    expect(secondary - none).toBeGreaterThan(2);
    expect(primary - secondary).toBeGreaterThan(2);
  });
});

it('keeps the A-weighted levels of the timbres within 3 dB', () => {
  const levelsDb = TIMBRES.map(timbre => analyzeSound(timbre, 'none').levelDb);

  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(3);
});

it('separates the spectral centroids of the timbres by half an octave', () => {
  const octaves = TIMBRES.map(timbre => analyzeSound(timbre, 'none').centroidOctave);
  octaves.sort((left, right) => left - right);

  const distances = octaves.slice(1).map((octave, index) => octave - octaves[index]);
  expect(Math.min(...distances)).toBeGreaterThan(0.5);
});
