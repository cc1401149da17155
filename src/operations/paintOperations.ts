import {
  deletePaintRow,
  findDuplicatePaint,
  getPaint,
  listBrands,
  updatePaintStock,
  upsertPaint,
} from '../database/paintRepository';
import type { Paint, PaintQuantity } from '../domain/paint';
import type { PaintInput } from '../domain/paintForm';
import { createBrandResolver, createPaintDuplicateKey } from '../domain/paintKeys';
import type { OperationContext } from './operationContext';

/** Updates the paint `paintId`, or creates a paint if `paintId` is omitted. */
export function savePaint(
  { database, services }: OperationContext,
  input: PaintInput,
  paintId = services.generateId(),
): Paint {
  const updatedAt = services.getCurrentTime().toISOString();
  // Excluding `paintId` lets an edit correct the spelling of a brand that no other paint uses.
  const resolveBrand = createBrandResolver(listBrands(database, paintId));
  const paint = {
    ...input,
    id: paintId,
    brand: resolveBrand(input.brand),
    createdAt: getPaint(database, paintId)?.createdAt ?? updatedAt,
    updatedAt,
  };
  upsertPaint(database, paint);
  return paint;
}

/**
 * Calls `savePaint`, unless that would add a duplicate: then it returns the existing paint.
 * An edit that keeps its duplicate key adds none, even if another paint has the same key.
 */
export function savePaintIfUnique(
  context: OperationContext,
  input: PaintInput,
  paintId?: string,
): { savedPaint: Paint } | { duplicatePaint: Paint } {
  const { database } = context;
  const editedPaint = paintId ? getPaint(database, paintId) : null;
  const isKeyUnchanged =
    editedPaint !== null && createPaintDuplicateKey(editedPaint) === createPaintDuplicateKey(input);
  const duplicatePaint = isKeyUnchanged ? null : findDuplicatePaint(database, input);
  return duplicatePaint ? { duplicatePaint } : { savedPaint: savePaint(context, input, paintId) };
}

export function changePaintQuantity(
  { database, services }: OperationContext,
  paintId: string,
  quantity: PaintQuantity,
): void {
  const updatedAt = services.getCurrentTime().toISOString();
  updatePaintStock(database, paintId, { quantity, updatedAt });
}

export function buyPaint({ database, services }: OperationContext, paint: Paint): void {
  updatePaintStock(database, paint.id, {
    quantity: 'full',
    wishlist: false,
    ownedCount: paint.ownedCount + 1,
    updatedAt: services.getCurrentTime().toISOString(),
  });
}

/** Reverts `buyPaint` or `changePaintQuantity`, given the paint as it was before the change. */
export function restorePaintStock(
  { database }: OperationContext,
  { id, quantity, wishlist, ownedCount, updatedAt }: Paint,
): void {
  updatePaintStock(database, id, { quantity, wishlist, ownedCount, updatedAt });
}

/** Stage paints and recipe items that use the paint remain, with `paintId` set to null. */
export function deletePaint({ database }: OperationContext, paintId: string): void {
  deletePaintRow(database, paintId);
}
