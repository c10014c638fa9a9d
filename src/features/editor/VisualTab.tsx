import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { appendSection, hasPlainB } from '../../chart';
import { VisualEditor } from '../visualEditor';
import { type SongForm, updateFormValues } from './form/songForm';
import type { Conversion } from './form/useConversion';
import { SectionSheet } from './SectionSheet';

interface VisualTabProps {
  form: SongForm;
  conversion: Conversion;
}

/** Connects the visual editor to the form's body. */
export function VisualTab({ form, conversion }: VisualTabProps): ReactElement {
  const [body, key, notation] = useWatch({
    control: form.control,
    name: ['body', 'key', 'notation'],
  });
  const [isSectionSheetOpen, setIsSectionSheetOpen] = useState(false);

  function handleChange(editedBody: string): void {
    // A later suggestion must not change the pitch of a chord that the user has seen.
    if (form.getValues('notationSource') !== 'user' && hasPlainB(editedBody)) {
      updateFormValues(form, { notationSource: 'user' });
    }
    conversion.setBody(editedBody);
  }

  return (
    <>
      <VisualEditor
        body={body}
        songKey={key}
        songNotation={notation}
        onChange={handleChange}
        onAddSection={() => setIsSectionSheetOpen(true)}
      />
      <SectionSheet
        body={body}
        isOpen={isSectionSheetOpen}
        onClose={() => setIsSectionSheetOpen(false)}
        onSelect={name => handleChange(appendSection(body, name))}
      />
    </>
  );
}
