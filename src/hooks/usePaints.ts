import { getPaint, listPaints } from '../database/paintRepository';
import type { Paint, PaintFilter } from '../domain/paint';
import { type PagedRows, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function usePaints(filter: PaintFilter): PagedRows<Paint> {
  return usePagedQuery(['paints', filter], (database, page) => listPaints(database, filter, page));
}

export function usePaint(paintId: string | undefined): Paint | null {
  return useDatabaseQuery(['paint', paintId], (database) =>
    paintId ? getPaint(database, paintId) : null,
  );
}
