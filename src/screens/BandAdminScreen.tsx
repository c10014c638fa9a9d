import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenTitle } from '../components';
import { BandDetailsView, RenameBandButton } from '../features/bandAdmin';
import { useActiveBand } from '../features/bands';
import type { ScreenProps } from './routes';

export function BandAdminScreen({ navigation }: ScreenProps<'BandAdmin'>): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const isAdmin = band.role === 'admin';
  return (
    <Screen>
      <ScreenHeader
        label={t(isAdmin ? 'bandAdmin.adminLabel' : 'bandAdmin.memberLabel')}
        onBack={navigation.goBack}
      >
        {isAdmin && <RenameBandButton />}
      </ScreenHeader>
      <ScreenTitle title={band.name} />
      <BandDetailsView />
    </Screen>
  );
}
