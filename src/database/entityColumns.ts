import { getTableColumns } from 'drizzle-orm';
import { kits, paints, recipes } from './schema';

type DerivedColumnName = 'brandKey' | 'searchKey' | 'sortKey' | 'duplicateKey';

function omitDerivedColumns<Columns extends Partial<Record<DerivedColumnName, unknown>>>(
  columns: Columns,
): Omit<Columns, DerivedColumnName> {
  const { brandKey, searchKey, sortKey, duplicateKey, ...entityColumns } = columns;
  return entityColumns;
}

// Selections that return exactly the fields of the domain types Kit, Paint and Recipe.
export const kitColumns = omitDerivedColumns(getTableColumns(kits));
export const paintColumns = omitDerivedColumns(getTableColumns(paints));
export const recipeColumns = omitDerivedColumns(getTableColumns(recipes));
