import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="accent">
      {message}
    </AppText>
  );
}
