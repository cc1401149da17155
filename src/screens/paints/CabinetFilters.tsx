import type { ReactNode } from 'react';
import { Chip, ChipScrollRow } from '../../components/Chip';
import { chooseOption, createOptions, type Option } from '../../components/sheets/chooseOption';
import {
  formatBrand,
  PAINT_QUANTITIES,
  PAINT_QUANTITY_LABELS,
  PAINT_TYPE_LABELS,
  PAINT_TYPES,
  type PaintFilter,
} from '../../domain/paint';
import { useSortedBrands } from '../../hooks/usePaints';
import { updatePaintFilter } from '../../stores/paintFilterStore';

/** Stands for a null filter value, because `chooseOption` resolves with null on dismissal. */
const ANY_VALUE = Symbol('any');

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  async function handlePress(): Promise<void> {
    const chosenValue = await chooseOption<Value | typeof ANY_VALUE>({
      title: label,
      options: [{ value: ANY_VALUE, label: `Any ${label.toLowerCase()}` }, ...options],
      selectedValue: value ?? ANY_VALUE,
    });
    if (chosenValue !== null) {
      onChange(chosenValue === ANY_VALUE ? null : chosenValue);
    }
  }

  return (
    <Chip
      role="button"
      label={valueLabel || label}
      accessibilityLabel={`${label}: ${valueLabel ?? 'Any'}`}
      isSelected={value !== null}
      onPress={handlePress}
    />
  );
}

export function CabinetFilters({ filter }: { filter: PaintFilter }): ReactNode {
  const brands = useSortedBrands();
  return (
    <ChipScrollRow>
      <FilterChip
        label="Brand"
        options={brands.map((brand) => ({ value: brand, label: formatBrand(brand) }))}
        value={filter.brand}
        onChange={(brand) => updatePaintFilter({ brand })}
      />
      <FilterChip
        label="Type"
        options={createOptions(PAINT_TYPES, PAINT_TYPE_LABELS)}
        value={filter.type}
        onChange={(type) => updatePaintFilter({ type })}
      />
      <FilterChip
        label="Quantity"
        options={createOptions(PAINT_QUANTITIES, PAINT_QUANTITY_LABELS)}
        value={filter.quantity}
        onChange={(quantity) => updatePaintFilter({ quantity })}
      />
      <Chip
        role="checkbox"
        label="Wishlist"
        isSelected={filter.isWishlistOnly}
        onPress={() => updatePaintFilter({ isWishlistOnly: !filter.isWishlistOnly })}
      />
    </ChipScrollRow>
  );
}
