import Music2 from 'lucide-react-native/icons/music-2';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasPlainB, type Notation } from '../../chart';
import { Banner } from '../../components';
import type { SongForm } from './form/songForm';

interface NotationBannerProps {
  form: SongForm;
  onChange: (notation: Notation) => void;
}

/** Says how a plain `B` is read, when the body has one. */
export function NotationBanner({ form, onChange }: NotationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [body, notation] = useWatch({ control: form.control, name: ['body', 'notation'] });
  const deferredBody = useDeferredValue(body);
  const isVisible = useMemo(() => hasPlainB(deferredBody), [deferredBody]);
  if (!isVisible) return null;

  return (
    <Banner
      icon={Music2}
      message={t(`editor.plainB.${notation}`)}
      action={{
        label: t('editor.plainB.change'),
        onPress: () => onChange(notation === 'german' ? 'english' : 'german'),
      }}
    />
  );
}
