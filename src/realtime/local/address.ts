import { z } from 'zod';

import { AppError } from '../../i18n';
import type { TcpAddress } from '../../platform';

/** Below the ephemeral ranges of iOS and Android. */
export const DEFAULT_PORT = 27_460;

const ADDRESS_PATTERN = /^(\d+(?:\.\d+){3})(?::(\d+))?$/;
const addressSchema = z.object({ host: z.ipv4(), port: z.int().min(1).max(65_535) });

export function formatAddress({ host, port }: TcpAddress): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}

export function parseAddress(text: string): TcpAddress {
  // The Slovak and Czech decimal keypads have a comma and no period.
  const normalizedText = text.replace(/[\s\p{Cf}]/gu, '').replace(/,/g, '.');
  const [, octets = '', port = DEFAULT_PORT] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  // A resolver may read an octet with a leading zero as octal.
  const host = octets.split('.').map(Number).join('.');
  const { data: address } = addressSchema.safeParse({ host, port: Number(port) });
  if (!address) {
    throw new AppError('local_address_invalid', `text="${text}" is not an IPv4 address`);
  }
  return address;
}
