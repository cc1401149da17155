import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { matchColor, type PaintMatch } from '../../domain/colorMatch';
import type { MatchCandidate } from '../../domain/matchCandidate';
import type { MixMatch } from '../../domain/mixSearch';
import { formatPaintDetails, formatPaintTitle, PAINT_TYPE_LABELS } from '../../domain/paint';
import { joinDetails } from '../../domain/textFormat';
import { ComparisonSwatch } from './ComparisonSwatch';
import { MatchRow } from './MatchRow';

interface ResultRowProps<Match> {
  match: Match;
  targetHex: string;
}

function PaintMatchRow({ match, targetHex }: ResultRowProps<PaintMatch>): ReactNode {
  const { swatchHex } = match.paint;
  return (
    <MatchRow
      swatch={<ComparisonSwatch targetHex={targetHex} matchHex={swatchHex} />}
      titles={[formatPaintTitle(match.paint)]}
      subtitle={formatPaintDetails(match.paint)}
      difference={match.difference}
    />
  );
}

function MixMatchRow({ match, targetHex }: ResultRowProps<MixMatch>): ReactNode {
  const navigation = useNavigation();
  const [base, tint] = match.ingredients;
  const initialItems = match.ingredients.map(({ paint, parts }) => ({ paintId: paint.id, parts }));
  return (
    <MatchRow
      swatch={<ComparisonSwatch targetHex={targetHex} matchHex={match.mixedHex} />}
      titles={[formatPaintTitle(base.paint), `+ ${formatPaintTitle(tint.paint)}`]}
      subtitle={joinDetails([`${base.parts}:${tint.parts}`, PAINT_TYPE_LABELS[base.paint.type]])}
      difference={match.difference}
      onPress={() => navigation.navigate('RecipeForm', { initialItems })}
    />
  );
}

interface MatchResultsProps {
  candidates: MatchCandidate[];
  targetHex: string;
}

export function MatchResults({ candidates, targetHex }: MatchResultsProps): ReactNode {
  const { paints, mixes } = useMemo(
    () => matchColor(candidates, targetHex),
    [candidates, targetHex],
  );
  return (
    <>
      <SectionHeader title="Closest in your cabinet" />
      <RowCard>
        {paints.map((match) => (
          <PaintMatchRow key={match.paint.id} match={match} targetHex={targetHex} />
        ))}
      </RowCard>
      <SectionHeader title="Mix it from what you own" />
      {mixes.length > 0 ? (
        <RowCard>
          {mixes.map((match, index) => (
            <MixMatchRow key={index} match={match} targetHex={targetHex} />
          ))}
        </RowCard>
      ) : (
        <Notice
          tone="neutral"
          icon="flask-outline"
          title="No closer mix found"
          message="Mixes use two paints of one type, and no metallic, pearl or clear ones."
        />
      )}
      <AppText variant="caption" color="onSurfaceSubtle">
        Your colour is the left half of each swatch. Results are estimates, so test on a spare part
        first.
      </AppText>
    </>
  );
}
