import type { KitIdentity } from '../database/identityRepository';
import { normalizeText } from '../domain/textKeys';
import { normalizeScale } from './kitCells';

/** Normalized text has no punctuation, so this never equals a grade or a scale. */
const WILDCARD = '*';

function normalizeIdentity({ name, grade, scale }: KitIdentity): KitIdentity {
  return {
    name: normalizeText(name) || name,
    grade: normalizeText(grade),
    scale: normalizeText(normalizeScale(scale)),
  };
}

function createKeys(name: string, grades: string[], scales: string[]): string[] {
  return grades.flatMap((grade) => scales.map((scale) => `${name} ${grade} ${scale}`));
}

function createExactKeys({ name, grade, scale }: KitIdentity): string[] {
  return createKeys(name, [grade], [scale]);
}

function createCompatibleKeys({ name, grade, scale }: KitIdentity): string[] {
  return createKeys(name, grade ? [grade, ''] : [WILDCARD], scale ? [scale, ''] : [WILDCARD]);
}

function indexKits(kits: KitIdentity[]): Map<string, KitIdentity[]> {
  const kitsByKey = new Map<string, KitIdentity[]>();
  for (const kit of kits.map(normalizeIdentity)) {
    for (const key of createKeys(kit.name, [kit.grade, WILDCARD], [kit.scale, WILDCARD])) {
      const keyKits = kitsByKey.get(key) ?? [];
      keyKits.push(kit);
      kitsByKey.set(key, keyKits);
    }
  }
  return kitsByKey;
}

/**
 * Returns the `fileKits` that the collection holds. Names must be equal, and grades and scales
 * equal or empty on either side. Each of `ownedKits` matches once, so a second copy is new.
 */
export function findOwnedKits<FileKit extends KitIdentity>(
  fileKits: FileKit[],
  ownedKits: KitIdentity[],
): Set<FileKit> {
  const ownedKitsByKey = indexKits(ownedKits);
  const matchedOwnedKits = new Set<KitIdentity>();
  const matchedFileKits = new Set<FileKit>();

  function consumeOwnedKit(key: string): boolean {
    const candidates = ownedKitsByKey.get(key) ?? [];
    for (let kit = candidates.pop(); kit; kit = candidates.pop()) {
      if (!matchedOwnedKits.has(kit)) {
        matchedOwnedKits.add(kit);
        return true;
      }
    }
    return false;
  }

  // Exact matches come first, so that a row without a grade never consumes another row's kit.
  const identities = fileKits.map((kit) => ({ kit, identity: normalizeIdentity(kit) }));
  for (const createLookupKeys of [createExactKeys, createCompatibleKeys]) {
    for (const { kit, identity } of identities) {
      if (!matchedFileKits.has(kit) && createLookupKeys(identity).some(consumeOwnedKit)) {
        matchedFileKits.add(kit);
      }
    }
  }
  return matchedFileKits;
}
