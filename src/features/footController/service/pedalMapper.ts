import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../../platform';
import type { MidiDevice, MidiMessage } from '../../../platform/midi';
import {
  createMapping,
  type FootMapping,
  isPress,
  type PedalAction,
  upsertMapping,
} from './mappings';

export interface PedalSettings {
  device: MidiDevice | null;
  /** Includes those of forgotten devices, which apply again after pairing. */
  mappings: FootMapping[];
}

/** Turns MIDI messages into actions, or into a new mapping while an action is being learned. */
export interface PedalMapper {
  /** The action to which the next press is mapped. */
  learningStore: StoreApi<PedalAction | null>;
  setLearningAction(action: PedalAction | null): void;
  saveMapping(mapping: FootMapping): void;
  deleteMapping(mapping: FootMapping): void;
  handleMessage(message: MidiMessage): void;
  subscribeToActions(listener: (action: PedalAction) => void): Unsubscribe;
}

export function listDeviceMappings({ device, mappings }: PedalSettings): FootMapping[] {
  return mappings.filter(mapping => mapping.deviceId === device?.id);
}

export function createPedalMapper(settingsStore: StoreApi<PedalSettings>): PedalMapper {
  const learningStore = createStore<PedalAction | null>(() => null);
  const listeners = new Set<(action: PedalAction) => void>();
  const valuesByControl = new Map<string, number>();

  function saveMapping(mapping: FootMapping): void {
    settingsStore.setState(({ mappings }) => ({ mappings: upsertMapping(mappings, mapping) }));
  }

  function learnMapping(action: PedalAction, message: MidiMessage): void {
    const { device } = settingsStore.getState();
    const mapping = device && createMapping(device.id, action, message);
    if (!mapping) return;
    saveMapping(mapping);
    learningStore.setState(null);
  }

  function handleMessage(message: MidiMessage): void {
    const controlKey = `${message.type}:${message.number}`;
    const previousValue = valuesByControl.get(controlKey);
    valuesByControl.set(controlKey, message.value);

    const learningAction = learningStore.getState();
    if (learningAction) return learnMapping(learningAction, message);

    const mapping = listDeviceMappings(settingsStore.getState()).find(
      ({ midiType, number }) => midiType === message.type && number === message.number,
    );
    if (mapping && isPress(mapping, message.value, previousValue)) {
      listeners.forEach(listener => listener(mapping.action));
    }
  }

  return {
    learningStore,
    setLearningAction: action => learningStore.setState(action),
    saveMapping,
    deleteMapping: mapping =>
      settingsStore.setState(({ mappings }) => ({
        mappings: mappings.filter(existing => existing !== mapping),
      })),
    handleMessage,
    subscribeToActions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
