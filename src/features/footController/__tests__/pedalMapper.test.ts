import { createStore } from 'zustand/vanilla';

import type { FootMapping } from '../service/mappings';
import { createPedalMapper, type PedalSettings } from '../service/pedalMapper';

const MAPPING: FootMapping = {
  deviceId: 'pedal',
  midiType: 'cc',
  number: 64,
  action: 'nextSong',
  isLatching: false,
};

function createMapper(mappings: FootMapping[]) {
  const store = createStore<PedalSettings>(() => ({
    device: { id: 'pedal', name: null },
    mappings,
  }));
  const mapper = createPedalMapper(store);
  const onAction = jest.fn();
  mapper.subscribeToActions(onAction);
  return { mapper, onAction, getMappings: () => store.getState().mappings };
}

it.each([
  ['momentary CC', 'cc', false, [127, 0, 127, 0]],
  ['latching CC', 'cc', true, [127, 0]],
  ['single-value CC', 'cc', false, [127, 127]],
  ['continuous CC', 'cc', false, [30, 70, 127, 90, 0, 80, 127, 0]],
  ['note', 'note', false, [20, 0, 100, 0]],
  ['program', 'program', false, [0, 0]],
] as const)('emits two actions for two presses of a %s', (_mode, midiType, isLatching, values) => {
  const { mapper, onAction } = createMapper([{ ...MAPPING, midiType, isLatching }]);

  values.forEach(value => mapper.handleMessage({ type: midiType, number: 64, value }));

  expect(onAction.mock.calls).toEqual([['nextSong'], ['nextSong']]);
});

it.each([{ midiType: 'note' }, { number: 65 }, { deviceId: 'other' }] as const)(
  'ignores a mapping with %j',
  overrides => {
    const { mapper, onAction } = createMapper([{ ...MAPPING, ...overrides }]);

    mapper.handleMessage({ type: 'cc', number: 64, value: 127 });

    expect(onAction).not.toHaveBeenCalled();
  },
);

it('moves a control to the learned action without emitting an action', () => {
  const { mapper, onAction, getMappings } = createMapper([MAPPING]);
  mapper.setLearningAction('scrollUp');

  [127, 0].forEach(value => mapper.handleMessage({ type: 'cc', number: 64, value }));

  expect(getMappings()).toEqual([{ ...MAPPING, action: 'scrollUp' }]);
  expect(onAction).not.toHaveBeenCalled();
});

it('learns a CC whose press sends a low value as latching', () => {
  const { mapper, getMappings } = createMapper([]);
  mapper.setLearningAction('nextSong');

  mapper.handleMessage({ type: 'cc', number: 64, value: 0 });

  expect(getMappings()).toEqual([{ ...MAPPING, isLatching: true }]);
});

it('does not learn from a note-off', () => {
  const { mapper, getMappings } = createMapper([]);
  mapper.setLearningAction('nextSong');

  mapper.handleMessage({ type: 'note', number: 60, value: 0 });

  expect(getMappings()).toEqual([]);
});
