import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorPicker } from '../../components/ColorPicker';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { formatPaintTitle } from '../../domain/paint';
import { useMatchCandidates } from '../../hooks/useMatchCandidates';
import { usePaint } from '../../hooks/usePaints';
import type { RootScreenProps } from '../../navigation/types';
import { FilteredMatches } from './FilteredMatches';
import { useTargetColor } from './useTargetColor';

const DEFAULT_TARGET_HEX = '#4266A6';

export function ColorMatchScreen({ navigation, route }: RootScreenProps<'ColorMatch'>): ReactNode {
  const { substitutedPaintId } = route.params;
  const substitutedPaint = usePaint(substitutedPaintId);
  const candidates = useMatchCandidates(substitutedPaintId);
  const { hexText, setHexText, targetHex, error } = useTargetColor(
    substitutedPaint?.swatchHex ?? DEFAULT_TARGET_HEX,
  );
  const header = substitutedPaint ? (
    <StackHeader title="Find a substitute" subtitle={`For ${formatPaintTitle(substitutedPaint)}`} />
  ) : (
    <StackHeader title="Match a colour" />
  );

  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="eyedrop-outline"
          title={substitutedPaint ? 'No other paints on hand' : 'No paints on hand'}
          message="Add the paints you own to find the closest one, or a mix, for any colour. Empty paints are left out."
        >
          <Button
            label="Add paint"
            icon="add"
            onPress={() => navigation.navigate('PaintForm', {})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <Card>
          <ColorPicker hexText={hexText} onChange={setHexText} error={error} />
        </Card>
        <FilteredMatches candidates={candidates} targetHex={targetHex} />
      </ScreenScrollView>
    </Screen>
  );
}
