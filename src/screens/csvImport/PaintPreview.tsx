import { type ReactNode, useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { StockBadge } from '../../components/StockBadge';
import { Swatch } from '../../components/Swatch';
import { addCsvPaints } from '../../csv/csvImport';
import type { PaintCsvPreview } from '../../csv/paintCsv';
import type { CsvPaint } from '../../csv/paintRow';
import { summarizePaints } from '../../csv/recordSummaries';
import { formatPaintDetails, formatPaintTitle } from '../../domain/paint';
import { formatCount, formatInteger, joinDetails } from '../../domain/textFormat';
import { useOperation } from '../../hooks/useOperation';
import type { RecordRowProps } from './PreviewRows';
import { PreviewScreen } from './PreviewScreen';
import { useRecordSelection } from './useRecordSelection';

function getRowProps(paint: CsvPaint): RecordRowProps {
  const { finish, swatchHex, swatchSource } = paint;
  return {
    title: formatPaintTitle(paint),
    subtitle: formatPaintDetails(paint),
    leading: <Swatch hexColor={swatchHex} finish={finish} />,
    trailing:
      swatchSource === 'hex' ? (
        <StockBadge paint={paint} />
      ) : (
        <Badge label="No hex" tone="primary" />
      ),
  };
}

interface PaintPreviewProps {
  header: ReactNode;
  preview: PaintCsvPreview;
}

export function PaintPreview({ header, preview }: PaintPreviewProps): ReactNode {
  const runAddCsvPaints = useOperation(addCsvPaints);
  const selection = useRecordSelection(preview);
  const { brandCount, namedSwatchCount, defaultSwatchCount, unknownKeywordCount } = useMemo(
    () => summarizePaints(selection.records),
    [selection.records],
  );
  const missingHexCount = namedSwatchCount + defaultSwatchCount;

  return (
    <PreviewScreen
      header={header}
      preview={preview}
      selection={selection}
      summary={brandCount > 0 ? `From ${formatCount(brandCount, 'brand')}` : 'Without a brand'}
      getRowProps={getRowProps}
      onAdd={() => runAddCsvPaints(selection.records)}
    >
      {missingHexCount > 0 && (
        <Notice
          icon="color-fill-outline"
          title={`${formatCount(missingHexCount, 'paint has', 'paints have')} no hex colour`}
          message={joinDetails([
            namedSwatchCount > 0 && `${formatInteger(namedSwatchCount)} coloured by name`,
            defaultSwatchCount > 0 && `${formatInteger(defaultSwatchCount)} left grey`,
          ])}
        />
      )}
      {unknownKeywordCount > 0 && (
        <Notice
          icon="help-circle-outline"
          title={`${formatCount(unknownKeywordCount, 'paint has', 'paints have')} an unfamiliar type or finish`}
          message="Other or Gloss is used instead. Your own words are kept in the notes."
        />
      )}
    </PreviewScreen>
  );
}
