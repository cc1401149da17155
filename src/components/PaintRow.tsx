import type { ComponentProps, ReactNode } from 'react';
import {
  formatPaintTitle,
  type Paint,
  PAINT_FINISH_LABELS,
  PAINT_TYPE_LABELS,
} from '../domain/paint';
import { joinDetails } from '../domain/textFormat';
import { ListRow } from './ListRow';
import { Swatch } from './Swatch';

interface PaintRowProps extends Partial<ComponentProps<typeof ListRow>> {
  paint: Paint;
}

/** A `ListRow` that defaults to the paint's swatch, title, brand, type and finish. */
export function PaintRow({ paint, ...rowProps }: PaintRowProps): ReactNode {
  const { brand, type, finish, swatchHex } = paint;
  return (
    <ListRow
      leading={<Swatch hexColor={swatchHex} finish={finish} />}
      title={formatPaintTitle(paint)}
      subtitle={joinDetails([brand, PAINT_TYPE_LABELS[type], PAINT_FINISH_LABELS[finish]])}
      {...rowProps}
    />
  );
}
