import type { ComponentProps, ReactNode } from 'react';
import { formatPaintDetails, formatPaintTitle, type Paint } from '../domain/paint';
import { ListRow } from './ListRow';
import { Swatch } from './Swatch';

interface PaintRowProps extends Partial<ComponentProps<typeof ListRow>> {
  paint: Paint;
}

/** A `ListRow` that defaults to the paint's swatch, title, brand, type and finish. */
export function PaintRow({ paint, ...rowProps }: PaintRowProps): ReactNode {
  const { finish, swatchHex } = paint;
  return (
    <ListRow
      leading={<Swatch hexColor={swatchHex} finish={finish} />}
      title={formatPaintTitle(paint)}
      subtitle={formatPaintDetails(paint)}
      {...rowProps}
    />
  );
}
