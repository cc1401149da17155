import type { ReactNode } from 'react';
import { KIT_STATUS_LABELS, type KitStatus } from '../domain/kit';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';

export const KIT_STATUS_TONES: Record<KitStatus, Tone> = {
  unopened: 'neutral',
  in_progress: 'primary',
  completed: 'success',
  on_hold: 'warning',
};

export function KitStatusBadge({ status }: { status: KitStatus }): ReactNode {
  return <Badge label={KIT_STATUS_LABELS[status]} tone={KIT_STATUS_TONES[status]} />;
}
