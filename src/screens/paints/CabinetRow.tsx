import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PaintRow } from '../../components/PaintRow';
import {
  formatPaintTitle,
  getNextQuantity,
  NOT_OWNED_LABEL,
  type Paint,
  PAINT_FINISH_LABELS,
  PAINT_QUANTITY_LABELS,
  PAINT_TYPE_LABELS,
} from '../../domain/paint';
import { QuantityBar } from './QuantityBar';

function createAccessibilityLabel(paint: Paint): string {
  return [
    formatPaintTitle(paint),
    paint.brand,
    PAINT_TYPE_LABELS[paint.type],
    PAINT_FINISH_LABELS[paint.finish],
    paint.ownedCount === 0 ? NOT_OWNED_LABEL : PAINT_QUANTITY_LABELS[paint.quantity],
  ]
    .filter(Boolean)
    .join(', ');
}

interface CabinetRowProps {
  paint: Paint;
  onCycleQuantity: () => void;
}

export function CabinetRow({ paint, onCycleQuantity }: CabinetRowProps): ReactNode {
  const navigation = useNavigation();
  const nextQuantityLabel = PAINT_QUANTITY_LABELS[getNextQuantity(paint.quantity)];
  const cycleProps = paint.ownedCount > 0 && {
    onLongPress: onCycleQuantity,
    accessibilityActions: [
      { name: 'cycleQuantity', label: `Set quantity to ${nextQuantityLabel}` },
    ],
    onAccessibilityAction: onCycleQuantity,
  };

  return (
    <PaintRow
      {...cycleProps}
      paint={paint}
      aria-label={createAccessibilityLabel(paint)}
      trailing={<QuantityBar paint={paint} />}
      onPress={() => navigation.navigate('PaintForm', { paintId: paint.id })}
    />
  );
}
