import { screen } from '@testing-library/react-native';
import { createKitFixture } from '../helpers/fixtures';
import { getListTexts } from '../helpers/getListTexts';
import { mockListLayout } from '../helpers/mockListLayout';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

function createCompletedKit(name: string, completedAt: string | null = null) {
  return createKitFixture({ name, status: 'completed', completedAt });
}

async function openGallery(kits) {
  await renderApp({ kits });
  await openTab('Gallery');
}

it('lists completed kits by year, newest first, with undated kits last', async () => {
  await openGallery([
    createCompletedKit('Kit undated'),
    createCompletedKit('Kit new', '2026-06-01T12:00:00.000Z'),
    createCompletedKit('Kit old', '2019-06-01T12:00:00.000Z'),
    createKitFixture({ name: 'Kit unopened' }),
  ]);

  const texts = getListTexts(/^(Kit .*|\d{4}|Earlier)$/);

  expect(texts).toEqual(['2026', 'Kit new', '2019', 'Kit old', 'Earlier', 'Kit undated']);
});

it('mounts fewer than 20 tiles for 500 completed kits', async () => {
  mockListLayout({ width: 358, height: 250 });

  await openGallery(Array.from({ length: 500 }, (_, index) => createCompletedKit(`Kit ${index}`)));

  expect(screen.getByText('500 completed kits')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^View photos of/).length).toBeLessThan(20);
});

it('returns to Gallery after deleting a kit that was opened from the viewer', async () => {
  await openGallery([createCompletedKit('Halberd')]);
  await pressButton('View photos of Halberd');
  await pressButton('Open kit');

  await pressButton('More options');
  await pressButton('Delete kit');
  await pressButton('Delete');

  expect(screen.getByText('No completed kits yet')).toBeOnTheScreen();
});
