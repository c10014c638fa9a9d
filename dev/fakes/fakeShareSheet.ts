import type { ShareSheet } from '../../src/platform';

export interface FakeShareSheet extends ShareSheet {
  /** Oldest first. */
  readonly sharedTexts: string[];
}

export function createFakeShareSheet(onShare?: (text: string) => Promise<void>): FakeShareSheet {
  const sharedTexts: string[] = [];

  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
      await onShare?.(text);
    },
  };
}
