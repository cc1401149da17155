import { screen } from '@testing-library/react-native';
import { readCollection } from '../../src/database/collectionRepository';
import { createPaintFixture } from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, fillField, openTab, pressButton, pressRadio } from '../helpers/userActions';

const INPUT_PAUSE_MS = 1500;

const BLUE = createPaintFixture({ code: 'L-05', name: 'Blue', swatchHex: '#002185' });
const YELLOW = createPaintFixture({ code: 'L-04', name: 'Yellow', swatchHex: '#FCD200' });
const NAVY = createPaintFixture({
  code: 'W-17',
  name: 'Navy',
  swatchHex: '#18308F',
  type: 'water',
});
/** Four parts of BLUE and one of YELLOW. */
const DARK_GREEN_HEX = '#006845';

async function openColorMatch(paints) {
  const context = await renderApp({ paints });
  await openTab('Paints');
  await pressButton('Match a colour');
  return context;
}

async function openSubstitutesForBlue(paints) {
  await renderApp({ paints });
  await openTab('Paints');
  await pressButton(/^L-05 Blue/);
  await pressButton('Find a substitute');
}

async function enterTarget(hexText) {
  await fillField('Hex colour', hexText);
  await advanceTime(INPUT_PAUSE_MS);
}

function getMatchLabels() {
  return screen
    .queryAllByLabelText(/, (Very close|Close|Different)$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function getMatchTitles() {
  return getMatchLabels().map((label) => label.split(',')[0]);
}

describe('closest paints', () => {
  it('are listed closest first, with the difference in words', async () => {
    await openColorMatch([YELLOW, NAVY, BLUE]);

    await enterTarget('002185');

    expect(getMatchLabels()).toEqual([
      'L-05 Blue, Kumo · Lacquer · Gloss, Very close',
      'W-17 Navy, Kumo · Water-based · Gloss, Close',
      'L-04 Yellow, Kumo · Lacquer · Gloss, Different',
    ]);
  });

  it.each([{ quantity: 'empty' }, { ownedCount: 0 }])('exclude a paint with %j', async (stock) => {
    await openColorMatch([{ ...BLUE, ...stock }, YELLOW]);

    expect(getMatchTitles()).toEqual(['L-04 Yellow']);
  });

  it('are described as estimates', async () => {
    await openColorMatch([BLUE]);

    expect(screen.getByText(/Results are estimates/)).toBeOnTheScreen();
  });
});

describe('hex input', () => {
  it('does not search while the color keeps changing', async () => {
    await openColorMatch([NAVY, YELLOW]);

    await fillField('Hex colour', '#FCD000');
    await advanceTime(100);
    await fillField('Hex colour', '#FCD100');
    await advanceTime(100);

    expect(getMatchTitles()).toEqual(['W-17 Navy', 'L-04 Yellow']);
  });

  it('keeps the matches of the last valid color', async () => {
    await openColorMatch([NAVY, YELLOW]);
    await enterTarget('#FCD200');

    await enterTarget('#00');

    expect(getMatchTitles()).toEqual(['L-04 Yellow', 'W-17 Navy']);
  });

  it('shows no error between keystrokes', async () => {
    await openColorMatch([BLUE]);

    await fillField('Hex colour', '#00');
    await advanceTime(500);

    expect(screen.queryByText(/Enter a hex colour/)).not.toBeOnTheScreen();
  });

  it('shows an error once typing pauses on invalid text', async () => {
    await openColorMatch([BLUE]);

    await enterTarget('#00');

    expect(screen.getByText('Enter a hex colour like #1D3F8A')).toBeOnTheScreen();
  });
});

describe('type filter', () => {
  it('restricts paints and mixes to the selected type', async () => {
    await openColorMatch([BLUE, YELLOW, NAVY]);
    await enterTarget(DARK_GREEN_HEX);

    await pressRadio('Water-based');

    expect(getMatchTitles()).toEqual(['W-17 Navy']);
  });

  it('offers Show all if no paint has the selected type', async () => {
    await openColorMatch([BLUE]);
    await pressRadio('Enamel');

    await pressButton('Show all');

    expect(getMatchTitles()).toEqual(['L-05 Blue']);
  });
});

describe('mixes', () => {
  it('open a recipe form that saves the suggested paints and parts', async () => {
    const { database } = await openColorMatch([YELLOW, BLUE]);
    await enterTarget(DARK_GREEN_HEX);

    await pressButton('L-05 Blue + L-04 Yellow, 4:1 · Lacquer, Very close');
    await fillField('Recipe name', 'Hull green');
    await pressButton('Save recipe');

    expect(readCollection(database).recipeItems).toMatchObject([
      { paintId: BLUE.id, parts: 4 },
      { paintId: YELLOW.id, parts: 1 },
    ]);
  });

  it('are replaced by a notice if none is closer than a paint', async () => {
    await openColorMatch([BLUE, YELLOW]);

    await enterTarget(BLUE.swatchHex);

    expect(screen.getByText('No closer mix found')).toBeOnTheScreen();
  });
});

describe('Find a substitute', () => {
  it("starts from the paint's color", async () => {
    await openSubstitutesForBlue([BLUE, NAVY]);

    expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue(BLUE.swatchHex);
  });

  it('excludes the substituted paint', async () => {
    await openSubstitutesForBlue([BLUE, YELLOW, NAVY]);

    expect(getMatchTitles()).toEqual(['W-17 Navy', 'L-04 Yellow']);
  });

  it('shows an empty state if no other paint is on hand', async () => {
    await openSubstitutesForBlue([BLUE]);

    expect(screen.getByText('No other paints on hand')).toBeOnTheScreen();
  });
});

it('matches a paint that is added from the empty state', async () => {
  await openColorMatch([]);

  await pressButton('Add paint');
  await fillField('Colour name', 'Primer Grey');
  await pressButton('Save paint');

  expect(getMatchTitles()).toEqual(['Primer Grey']);
});
