import { useMemo, useState } from 'react';
import type { CsvEntry, CsvPreview } from '../../csv/csvPreview';

export interface RecordSelection<CsvRecord> {
  /** The new records and the included duplicates, in row order. */
  records: CsvRecord[];
  includedDuplicates: ReadonlySet<CsvEntry<CsvRecord>>;
  areAllIncluded: boolean;
  toggleDuplicate: (entry: CsvEntry<CsvRecord>) => void;
  toggleAllDuplicates: () => void;
}

export function useRecordSelection<CsvRecord>({
  newEntries,
  duplicateEntries,
}: CsvPreview<CsvRecord>): RecordSelection<CsvRecord> {
  const [includedDuplicates, setIncludedDuplicates] = useState(new Set<CsvEntry<CsvRecord>>());
  const areAllIncluded = includedDuplicates.size === duplicateEntries.length;
  const records = useMemo(
    () =>
      [...newEntries, ...includedDuplicates]
        .sort((first, second) => first.rowNumber - second.rowNumber)
        .map(({ record }) => record),
    [newEntries, includedDuplicates],
  );

  function toggleDuplicate(entry: CsvEntry<CsvRecord>): void {
    setIncludedDuplicates((previousEntries) => {
      const entries = new Set(previousEntries);
      if (!entries.delete(entry)) {
        entries.add(entry);
      }
      return entries;
    });
  }

  function toggleAllDuplicates(): void {
    setIncludedDuplicates(new Set(areAllIncluded ? [] : duplicateEntries));
  }

  return { records, includedDuplicates, areAllIncluded, toggleDuplicate, toggleAllDuplicates };
}
