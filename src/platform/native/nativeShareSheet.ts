import Share from 'react-native-share';

import type { ShareSheet } from '../device';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  };
}
