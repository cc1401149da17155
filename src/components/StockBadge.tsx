import type { ReactNode } from 'react';
import {
  NOT_OWNED_LABEL,
  type Paint,
  PAINT_QUANTITY_LABELS,
  type PaintQuantity,
} from '../domain/paint';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';

const SHORTAGE_TONES: Partial<Record<PaintQuantity, Tone>> = { low: 'warning', empty: 'error' };

interface StockBadgeProps {
  paint: Pick<Paint, 'quantity' | 'ownedCount'>;
}

/** Renders nothing for an owned paint whose quantity is full or half. */
export function StockBadge({ paint }: StockBadgeProps): ReactNode {
  if (paint.ownedCount === 0) {
    return <Badge label={NOT_OWNED_LABEL} tone="neutral" />;
  }
  const tone = SHORTAGE_TONES[paint.quantity];
  return tone ? <Badge label={PAINT_QUANTITY_LABELS[paint.quantity]} tone={tone} /> : null;
}
