import type { ComponentProps, ReactElement } from 'react';

import { RowGroup } from '../ui/RowGroup';
import { ResultHeading } from './ResultHeading';

interface ResultSectionProps extends ComponentProps<typeof ResultHeading> {
  rows: ReactElement[];
}

/** Renders nothing without rows. */
export function ResultSection({ section, rows }: ResultSectionProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <>
      <ResultHeading section={section} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
