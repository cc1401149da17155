import { useMemo } from 'react';
import { listPaintsOnHand } from '../database/colorMatchRepository';
import { type MatchCandidate, prepareCandidates } from '../domain/matchCandidate';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the paints on hand, prepared once for any number of target colors. */
export function useMatchCandidates(excludedPaintId: string | undefined): MatchCandidate[] {
  const paints = useDatabaseQuery(['paintsOnHand', excludedPaintId], (database) =>
    listPaintsOnHand(database, excludedPaintId),
  );
  return useMemo(() => prepareCandidates(paints), [paints]);
}
