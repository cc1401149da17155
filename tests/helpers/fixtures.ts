import type { Kit } from '../../src/domain/kit';
import type { Paint } from '../../src/domain/paint';
import type { Photo } from '../../src/domain/photo';
import type { Recipe, RecipeItem } from '../../src/domain/recipe';
import type { Stage, StagePaint } from '../../src/domain/stage';

/** The time of the test clock: local noon on 9 January 2027. */
export const CURRENT_TIMESTAMP = new Date(2027, 0, 9, 12).toISOString();
const CREATED_TIMESTAMP = new Date(2026, 5, 1, 12).toISOString();

let fixtureCount = 0;

function generateFixtureId(prefix: string) {
  fixtureCount += 1;
  return `${prefix}-fixture-${fixtureCount}`;
}

export function createKitFixture(overrides: Partial<Kit> = {}): Kit {
  return {
    id: generateFixtureId('kit'),
    name: 'Kestrel Mk-II',
    grade: 'HG',
    scale: '1/144',
    series: null,
    priceMinor: null,
    purchaseDate: null,
    status: 'unopened',
    coverPhotoId: null,
    notes: '',
    startedAt: null,
    completedAt: null,
    createdAt: CREATED_TIMESTAMP,
    updatedAt: CREATED_TIMESTAMP,
    ...overrides,
  };
}

export function createStageFixture(overrides: Partial<Stage> & Pick<Stage, 'kitId'>): Stage {
  return {
    id: generateFixtureId('stage'),
    type: 'assembly',
    date: '2026-06-01',
    note: '',
    recipeId: null,
    thinnerPercent: null,
    createdAt: CREATED_TIMESTAMP,
    ...overrides,
  };
}

export function createPhotoFixture(
  overrides: Partial<Photo> & Pick<Photo, 'ownerType' | 'ownerId'>,
): Photo {
  const id = overrides.id ?? generateFixtureId('photo');
  return {
    id,
    fileUri: `${id}.jpg`,
    width: 1600,
    height: 1200,
    sortIndex: 0,
    createdAt: CREATED_TIMESTAMP,
    ...overrides,
  };
}

export function createPaintFixture(overrides: Partial<Paint> = {}): Paint {
  return {
    id: generateFixtureId('paint'),
    brand: 'Kumo',
    code: 'L-05',
    name: 'Cobalt Blue',
    type: 'lacquer',
    finish: 'gloss',
    swatchHex: '#1D3F8A',
    quantity: 'full',
    wishlist: false,
    ownedCount: 1,
    notes: '',
    createdAt: CREATED_TIMESTAMP,
    updatedAt: CREATED_TIMESTAMP,
    ...overrides,
  };
}

export function createStagePaintFixture(
  overrides: Partial<StagePaint> & Pick<StagePaint, 'stageId' | 'paintId'>,
): StagePaint {
  return {
    id: generateFixtureId('stage-paint'),
    parts: null,
    role: 'base',
    sortIndex: 0,
    ...overrides,
  };
}

export function createRecipeFixture(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: generateFixtureId('recipe'),
    name: 'Chest blue',
    thinnerPercent: null,
    note: '',
    sourceStageId: null,
    createdAt: CREATED_TIMESTAMP,
    ...overrides,
  };
}

export function createRecipeItemFixture(
  overrides: Partial<RecipeItem> & Pick<RecipeItem, 'recipeId' | 'paintId'>,
): RecipeItem {
  return {
    id: generateFixtureId('recipe-item'),
    parts: 1,
    role: 'base',
    sortIndex: 0,
    ...overrides,
  };
}

/** Returns `content` between the JPEG start and end markers. The bytes are not decodable. */
export function createJpegBytes(content: string) {
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(content), 0xff, 0xd9]);
}
