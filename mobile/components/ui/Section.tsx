import type { ReactNode } from 'react';
import { Column, SplitRow } from './Stacks';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** The section's current value, shown opposite the title. */
  value?: string;
  children: ReactNode;
}

export function Section({ title, value, children }: SectionProps): ReactNode {
  return (
    <Column>
      <SplitRow>
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
        {value ? (
          <Text variant="bodyStrong" color="accent">
            {value}
          </Text>
        ) : null}
      </SplitRow>
      {children}
    </Column>
  );
}
