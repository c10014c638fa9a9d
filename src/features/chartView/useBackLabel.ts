import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The name of the tab from which the song was opened. */
export function useBackLabel(): string {
  const { t } = useTranslation();
  const tabName = useNavigationState(
    ({ routes: [tabsRoute] }) => tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
  );
  return t(tabName === 'Library' ? 'library.title' : 'songs.title');
}
