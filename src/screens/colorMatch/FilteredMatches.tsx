import { memo, type ReactNode, useMemo, useState } from 'react';
import { Chip, ChipScrollRow } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import type { MatchCandidate } from '../../domain/matchCandidate';
import { PAINT_TYPE_LABELS, PAINT_TYPES, type PaintType } from '../../domain/paint';
import { MatchResults } from './MatchResults';

interface FilteredMatchesProps {
  candidates: MatchCandidate[];
  targetHex: string;
}

// Memoized because a drag renders the screen every frame, while targetHex changes only after it.
export const FilteredMatches = memo(function FilteredMatches({
  candidates,
  targetHex,
}: FilteredMatchesProps): ReactNode {
  const [selectedType, setSelectedType] = useState<PaintType | null>(null);
  const filteredCandidates = useMemo(
    () => candidates.filter(({ paint }) => selectedType === null || paint.type === selectedType),
    [candidates, selectedType],
  );
  return (
    <>
      <ChipScrollRow>
        {[null, ...PAINT_TYPES].map((type) => (
          <Chip
            key={type}
            label={type ? PAINT_TYPE_LABELS[type] : 'All'}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipScrollRow>
      {filteredCandidates.length > 0 ? (
        <MatchResults candidates={filteredCandidates} targetHex={targetHex} />
      ) : (
        <Notice
          tone="neutral"
          icon="funnel-outline"
          title="No paints of this type"
          message="Empty paints and ones you don't own are left out."
          action={{ label: 'Show all', onPress: () => setSelectedType(null) }}
        />
      )}
    </>
  );
});
