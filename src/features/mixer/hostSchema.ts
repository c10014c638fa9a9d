import { z } from 'zod';

/** Slovak and Czech number pads have a comma, and a mixer's display pads octets with zeros. */
function normalizeHost(text: string): string {
  return text
    .split(/[.,]/)
    .map(octet => octet.trim().replace(/^0+(?=\d)/, ''))
    .join('.');
}

export function createHostSchema(errorMessage: string): z.ZodType<string, string> {
  return z.string().transform(normalizeHost).pipe(z.ipv4(errorMessage));
}
