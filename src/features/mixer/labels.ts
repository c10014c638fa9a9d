import type { TFunction } from 'i18next';

import { convertLevelToDecibels, type Mixer, type MixerBus } from '../../platform/mixer';

export function formatLevel(t: TFunction, level: number): string {
  if (level === 0) return '−∞ dB';
  const decibels = convertLevelToDecibels(level);
  const digits = Math.abs(decibels).toFixed(1).replace('.', t('mixer.decimalSeparator'));
  if (decibels === 0) return `${digits} dB`;
  return `${decibels < 0 ? '−' : '+'}${digits} dB`;
}

export function getMixerTitle(mixer: Mixer): string {
  return mixer.name || mixer.model;
}

export function getBusLabels(t: TFunction, bus: MixerBus): { title: string; subtitle?: string } {
  const number = bus.isStereo ? `${bus.number}–${bus.number + 1}` : String(bus.number);
  const numberLabel = t('mixer.busNumber', { number });
  return bus.name ? { title: bus.name, subtitle: numberLabel } : { title: numberLabel };
}
