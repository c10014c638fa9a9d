import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsChoiceRow } from '../../../components';
import { useAccountService, useUser } from '../../auth';

const NOTATION_OPTIONS = [
  { value: 'english', label: 'Bb · B' },
  { value: 'german', label: 'B · H' },
] as const;

export function NoteNamesRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccountService();
  return (
    <SettingsChoiceRow
      preservesCase
      label={t('chartView.noteNames')}
      options={NOTATION_OPTIONS}
      value={useUser(user => user.notation)}
      onChange={notation => account.updateSettings({ notation })}
    />
  );
}
