import { getDisplayLines } from '../../../../chart/__tests__/displayHelpers';
import { createWrapUnits } from '../wrapUnits';

function getUnits(body: string) {
  const lines = getDisplayLines(body, {});
  return createWrapUnits(lines.flatMap(line => (line.type === 'lyrics' ? line.segments : [])));
}

function getUnitTexts(body: string) {
  return getUnits(body).map(unit => unit.map(({ text }) => text.replace('\u00a0', '_')));
}

it('breaks between words', () => {
  expect(getUnitTexts('[G]Hello wide [D]world')).toEqual([['Hello_'], ['wide_'], ['world']]);
});

it('keeps the syllables of a word together', () => {
  expect(getUnitTexts('mi[G]losť tvoja')).toEqual([['mi', 'losť_'], ['tvoja']]);
});

it('breaks inside a run of chords', () => {
  expect(getUnitTexts('[G][C] [D]')).toEqual([['_'], ['_'], ['_']]);
});

it('lets a wide chord extend over the next word', () => {
  expect(getUnitTexts('[G/B]a ja viem dnes')).toEqual([['a ja viem_'], ['dnes']]);
});

it('marks only the fragments that end inside a word', () => {
  const fragments = getUnits('the [C]ri[D]ver[G], yes').flat();

  expect(fragments.filter(fragment => fragment.endsMidWord)).toMatchObject([{ text: 'ri' }]);
});
