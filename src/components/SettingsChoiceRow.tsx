import type { ComponentProps, ReactElement } from 'react';

import { SegmentedControl } from './SegmentedControl';
import { SettingsRow } from './SettingsRow';

export function SettingsChoiceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <SettingsRow label={props.label}>
      <SegmentedControl {...props} />
    </SettingsRow>
  );
}
