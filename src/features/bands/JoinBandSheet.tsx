import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SheetProps, TextPromptSheet } from '../../components';
import { fonts } from '../../theme';
import { useBandsService } from './contexts';
import { createInviteCodeSchema } from './inviteCode';

export function JoinBandSheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('bands.joinTitle')}
      field={{
        label: t('bands.inviteCode'),
        hint: t('bands.inviteCodeHint'),
        autoCapitalize: 'characters',
        autoCorrect: false,
        style: styles.code,
      }}
      schema={createInviteCodeSchema(t)}
      submitLabel={t('bands.join')}
      onSubmit={useBandsService().joinBand}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 24, letterSpacing: 3 },
});
