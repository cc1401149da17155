import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function readCsvFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

const SCALEMATES_HEADERS = [
  'Scale',
  'Title',
  'Brand',
  'Number',
  'Topic',
  'Type',
  'Price',
  'Bought on',
  'Bought at',
  'Location',
  'Room',
  'Shelf',
  'Box',
  'Link',
];

/** Returns a Scalemates export whose kits are named "HG Halberd 1" and so on. */
export function createScalematesCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    Scale: ['1:144', '1:100', 'No'][index % 3],
    Title: `HG Halberd ${index + 1}`,
    Brand: 'Aozora',
    Number: 1001 + index,
    Topic: 'Orbit Frontier',
    Type: 'Static model kits',
    Price: ['USD 37.99', 'USD 0', '3,240yen', ''][index % 4],
    'Bought on': ['2026-03-01', '0000-00-00'][index % 2],
  }));
  return Papa.unparse(rows, { columns: SCALEMATES_HEADERS, quotes: true });
}
