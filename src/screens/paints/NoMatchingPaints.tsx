import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EMPTY_PAINT_FILTER, type PaintFilter } from '../../domain/paint';
import { updatePaintFilter } from '../../stores/paintFilterStore';

export function NoMatchingPaints({ filter }: { filter: PaintFilter }): ReactNode {
  const navigation = useNavigation();
  const { brand, type, quantity, isWishlistOnly } = filter;
  const query = filter.query.trim();
  const hasActiveFilter = brand !== null || type !== null || quantity !== null || isWishlistOnly;

  if (hasActiveFilter) {
    return (
      <EmptyState
        isCompact
        icon="funnel-outline"
        title="No paints found"
        message={
          query
            ? `Nothing matches “${query}” with these filters.`
            : 'Nothing matches these filters.'
        }
      >
        <Button
          label="Clear filters"
          variant="outlined"
          onPress={() => updatePaintFilter({ ...EMPTY_PAINT_FILTER, query })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No paints found"
      message={`Nothing matches “${query}”.`}
    >
      <Button
        label="Add it to the cabinet"
        variant="outlined"
        onPress={() => navigation.navigate('PaintForm', { initialName: query })}
      />
    </EmptyState>
  );
}
