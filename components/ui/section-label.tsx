import type { ReactElement } from 'react';

import { Text } from './text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="muted" className="uppercase">
      {label}
    </Text>
  );
}
