import type { ComponentProps, ReactElement } from 'react';

import { SegmentedControl, SettingsRow } from '../../components';

export function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <SettingsRow label={props.label}>
      <SegmentedControl {...props} />
    </SettingsRow>
  );
}
