import type { ReactNode } from 'react';

import { DividedList } from './DividedList';

interface RowGroupProps {
  children: ReactNode;
}

/** `ListRow`s in a bordered card. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  return <DividedList className="rounded-card border border-border px-4">{children}</DividedList>;
}
