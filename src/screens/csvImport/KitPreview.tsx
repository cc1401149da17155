import { type ReactNode, useMemo, useState } from 'react';
import { KitStatusBadge } from '../../components/KitStatusBadge';
import { Notice } from '../../components/Notice';
import { chooseOption, type Option } from '../../components/sheets/chooseOption';
import { type CsvDate, type DateOrder, isAmbiguousDate, resolveCsvDate } from '../../csv/csvDates';
import { addCsvKits } from '../../csv/csvImport';
import type { KitCsvPreview } from '../../csv/kitCsv';
import type { CsvKit } from '../../csv/kitRow';
import { summarizeKits } from '../../csv/recordSummaries';
import { formatDate } from '../../domain/dates';
import type { KitStatus } from '../../domain/kit';
import { formatPrice } from '../../domain/price';
import { formatCount, formatInteger, joinDetails } from '../../domain/textFormat';
import { useOperation } from '../../hooks/useOperation';
import { useSettings } from '../../hooks/useSettings';
import type { OperationResult } from '../../operations/operationContext';
import { KIT_STATUS_OPTIONS } from '../kits/kitStatusOptions';
import type { RecordRowProps } from './PreviewRows';
import { PreviewScreen } from './PreviewScreen';
import { QuestionCard } from './QuestionCard';
import { useRecordSelection } from './useRecordSelection';

const MAX_LISTED_CURRENCY_COUNT = 5;
const NO_BREAK_SPACE = '\u00A0';

function createDateQuestion({ text, dateByOrder }: CsvDate): {
  title: string;
  options: Option<DateOrder>[];
} {
  const icon = 'calendar-outline';
  return {
    title: `Which date is ${text}?`,
    options: [
      { value: 'day_first', icon, label: `Day first: ${formatDate(dateByOrder.day_first)}` },
      { value: 'month_first', icon, label: `Month first: ${formatDate(dateByOrder.month_first)}` },
    ],
  };
}

/** An ambiguous date shows as it is in the file until the order is known. */
function formatCsvDate(date: CsvDate, dateOrder: DateOrder | null): string {
  return dateOrder === null && isAmbiguousDate(date)
    ? date.text
    : formatDate(resolveCsvDate(date, dateOrder)).replace(/ /g, NO_BREAK_SPACE);
}

interface KitPreviewProps {
  header: ReactNode;
  preview: KitCsvPreview;
}

export function KitPreview({ header, preview }: KitPreviewProps): ReactNode {
  const { currencySymbol } = useSettings();
  const runAddCsvKits = useOperation(addCsvKits);
  const [defaultStatus, setDefaultStatus] = useState<KitStatus>('unopened');
  const [dateOrder, setDateOrder] = useState(preview.detectedDateOrder);
  const selection = useRecordSelection(preview);
  const {
    totalPriceMinor,
    missingPriceCount,
    missingStatusCount,
    foreignCurrencies,
    ambiguousDate,
  } = useMemo(() => summarizeKits(selection.records), [selection.records]);
  const dateQuestion =
    ambiguousDate && !preview.detectedDateOrder ? createDateQuestion(ambiguousDate) : null;

  async function handleAdd(): Promise<OperationResult<void>> {
    const answeredOrder = dateOrder ?? (dateQuestion && (await chooseOption(dateQuestion)));
    if (dateQuestion && !answeredOrder) {
      return { isSuccess: false };
    }
    setDateOrder(answeredOrder);
    return runAddCsvKits(selection.records, { defaultStatus, dateOrder: answeredOrder });
  }

  function getRowProps(kit: CsvKit): RecordRowProps {
    return {
      title: kit.name,
      subtitle: joinDetails([
        kit.grade,
        kit.scale,
        kit.priceMinor !== null && formatPrice(kit.priceMinor, currencySymbol),
        kit.purchaseDate && formatCsvDate(kit.purchaseDate, dateOrder),
      ]),
      trailing: <KitStatusBadge status={kit.status ?? defaultStatus} />,
    };
  }

  const summary = joinDetails([
    missingPriceCount < selection.records.length &&
      `${formatPrice(totalPriceMinor, currencySymbol)} in total`,
    missingPriceCount > 0 && `${formatInteger(missingPriceCount)} without price`,
  ]);
  return (
    <PreviewScreen
      header={header}
      preview={preview}
      selection={selection}
      summary={summary}
      getRowProps={getRowProps}
      onAdd={handleAdd}
    >
      {foreignCurrencies.length > 0 && (
        <Notice
          icon="cash-outline"
          title={`This file has prices in ${foreignCurrencies.slice(0, MAX_LISTED_CURRENCY_COUNT).join(', ')}`}
          message={`Nothing is converted. They will show with ${currencySymbol}, which you can change in Settings.`}
        />
      )}
      {dateQuestion && (
        <QuestionCard {...dateQuestion} selectedValue={dateOrder} onSelect={setDateOrder} />
      )}
      {missingStatusCount > 0 && (
        <QuestionCard
          title={`Status for ${formatCount(missingStatusCount, 'kit')} without one`}
          options={KIT_STATUS_OPTIONS}
          selectedValue={defaultStatus}
          onSelect={setDefaultStatus}
        />
      )}
    </PreviewScreen>
  );
}
