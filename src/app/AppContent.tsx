import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SplashScreen } from '../screens/SplashScreen';
import { StartFailureScreen } from '../screens/StartFailureScreen';
import type { AppServices } from './createAppServices';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { UserServicesProvider } from './UserServicesProvider';

export function AppContent({ services }: { services: AppServices }): ReactElement {
  const phase = useStore(services.store, state => state.phase);
  switch (phase.name) {
    case 'starting':
      return <SplashScreen />;
    case 'failed':
      return <StartFailureScreen error={phase.error} onRetry={services.start} />;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <UserServicesProvider services={phase.userServices}>
          <SignedInNavigator />
        </UserServicesProvider>
      );
  }
}
