import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/DependenciesContext';
import { CsvFileError } from '../../csv/csvErrors';
import type { CsvRecordType } from '../../csv/csvPreview';
import { MAX_CSV_ROW_COUNT } from '../../csv/csvTable';
import { MAX_CSV_MEGABYTES } from '../../csv/csvText';
import { formatInteger } from '../../domain/textFormat';
import { isDiskFullError } from '../../operations/writeErrors';
import { showColumnGuide } from './columnGuide';
import { RECORD_TYPE_DETAILS } from './recordTypes';

interface FailureText {
  title: string;
  message: string;
}

function describeFileError(
  { code, rowNumber }: CsvFileError,
  recordType: CsvRecordType,
): FailureText {
  switch (code) {
    case 'too_large':
      return {
        title: 'This file is too large',
        message: `A CSV file can be up to ${MAX_CSV_MEGABYTES} MB. Split it and add each part.`,
      };
    case 'too_many_rows':
      return {
        title: 'This file has too many rows',
        message: `One file can add up to ${formatInteger(MAX_CSV_ROW_COUNT)} ${recordType}. Split it and add each part.`,
      };
    case 'not_utf8':
      return {
        title: 'Save it as CSV UTF-8',
        message:
          'This file is a workbook, or text in another encoding. In your spreadsheet app, save a copy as CSV UTF-8.',
      };
    case 'no_header':
      return {
        title: 'No column names found',
        message: `The row above your ${recordType} needs a column called ${RECORD_TYPE_DETAILS[recordType].requiredColumn}.`,
      };
    case 'no_rows':
      return {
        title: `No ${recordType} in this file`,
        message: 'It is empty, or has nothing below its column names.',
      };
    case 'invalid_quotes':
      return {
        title: `Check the quotes in row ${rowNumber}`,
        message:
          'A cell starts with a quotation mark but does not end with one, so the rows below it cannot be read.',
      };
  }
}

function describeReadError(isDiskFull: boolean): FailureText {
  return {
    title: 'Could not read this file',
    message: isDiskFull
      ? 'Free some space on this phone, then try again.'
      : 'If it is in cloud storage, download it to this phone, then try again.',
  };
}

interface ReadFailureProps {
  recordType: CsvRecordType;
  error: unknown;
  onPickFile: () => void;
}

export function ReadFailure({ recordType, error, onPickFile }: ReadFailureProps): ReactNode {
  const { files } = useServices();
  const text =
    error instanceof CsvFileError
      ? describeFileError(error, recordType)
      : describeReadError(isDiskFullError(error, files));
  return (
    <EmptyState icon="document-text-outline" {...text}>
      <Button label="Choose another file" onPress={onPickFile} />
      <Button label="See column names" variant="text" onPress={() => showColumnGuide(recordType)} />
    </EmptyState>
  );
}
