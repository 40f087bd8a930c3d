import type { ReactElement } from 'react';
import type { Inspection } from '../models/inspection';
import { Badge } from './Badge';

export const STATUS_LABELS: Record<Inspection['status'], string> = {
  open: 'Open',
  finalized: 'Finalized',
};

export function StatusBadge({
  status,
}: Pick<Inspection, 'status'>): ReactElement {
  return status === 'open' ? (
    <Badge label={STATUS_LABELS.open} tone="accent" />
  ) : (
    <Badge
      label={STATUS_LABELS.finalized}
      tone="success"
      icon="lock-closed-outline"
    />
  );
}
