import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getKit } from '../../src/database/kitRepository';
import { locatePhotoFile } from '../../src/photos/photoFiles';
import { fillDisk } from '../helpers/fillDisk';
import { createKitFixture, createPhotoFixture, createStageFixture } from '../helpers/fixtures';
import { mockListLayout } from '../helpers/mockListLayout';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, openTab, pressButton, pressRadio } from '../helpers/userActions';

const cover = createPhotoFixture({ ownerType: 'kit', ownerId: 'kit' });
const kit = createKitFixture({ id: 'kit', status: 'completed', coverPhotoId: cover.id });
const stages = [
  createStageFixture({ kitId: kit.id, type: 'assembly', date: '2026-06-01', note: 'Test fit' }),
  createStageFixture({ kitId: kit.id, type: 'painting', date: '2026-07-01' }),
];
const stagePhotos = stages.map(({ id }) => createPhotoFixture({ ownerType: 'stage', ownerId: id }));
const collection = { kits: [kit], stages, photos: [cover, ...stagePhotos] };

async function openViewerFromGallery(changes = {}) {
  const context = await renderApp({ ...collection, ...changes });
  await openTab('Gallery');
  await pressButton('View photos of Kestrel Mk-II');
  return context;
}

async function openViewerFromKitDetail(photoLabel: string) {
  await renderApp(collection);
  await pressButton(/^Kestrel/);
  await pressButton(photoLabel);
}

async function chooseMenuOption(label: string) {
  await pressButton('Photo options');
  await pressButton(label);
}

function getPager() {
  return screen.getByRole('adjustable', { name: 'Photo' });
}

it('opens from Gallery on the oldest stage, with its date and note', async () => {
  await openViewerFromGallery();

  expect(getPager()).toHaveAccessibilityValue({ text: '1 of 2, Assembly' });
  expect(screen.getByText('1 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByText('Test fit')).toBeOnTheScreen();
});

it('shows the cover of a kit without stage photos', async () => {
  await openViewerFromGallery({ photos: [cover] });

  expect(getPager()).toHaveAccessibilityValue({ text: '1 of 1, Cover' });
});

it.each([
  ['View Painting photo 1', '2 of 2, Painting'],
  ['View cover photo', '1 of 3, Cover'],
])('opens from "%s" on photo %s', async (photoLabel, expectedText) => {
  await openViewerFromKitDetail(photoLabel);

  expect(getPager()).toHaveAccessibilityValue({ text: expectedText });
});

it('shows the photo of a pressed thumbnail', async () => {
  await openViewerFromGallery();

  await pressRadio('Photo 2, Painting');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it.each([
  ['View Assembly photo 1', 'increment', '2 of 2'],
  ['View Assembly photo 1', 'decrement', '1 of 2'],
  ['View Painting photo 1', 'increment', '2 of 2'],
  ['View Painting photo 1', 'decrement', '1 of 2'],
])('after "%s", the %s action shows photo %s', async (photoLabel, actionName, expectedText) => {
  await openViewerFromKitDetail(photoLabel);

  fireEvent(getPager(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(100);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [200, 'Kit'],
  [60, 'Kestrel Mk-II'],
])(
  'after a downward drag of %d points, the screen title is %s',
  async (translationY, expectedTitle) => {
    await openViewerFromKitDetail('View cover photo');
    const dragEvent = { translationY, velocityX: 0, velocityY: 300 };

    // The events begin, activate and update the gesture. The helper adds the release.
    fireGestureHandler(getByGestureTestId('pan'), [dragEvent, dragEvent, dragEvent]);
    await advanceTime(1000);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
  },
);

it('opens the whole note in a sheet', async () => {
  await openViewerFromGallery();

  await pressButton('Test fit');

  expect(within(screen.getByLabelText('Assembly')).getByText('Test fit')).toBeOnTheScreen();
});

it('returns to the existing Kit detail on Open kit', async () => {
  await openViewerFromKitDetail('View cover photo');

  await chooseMenuOption('Open kit');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Kits' })).toBeOnTheScreen();
});

it('mounts three full-size photos and fewer than 30 images for a kit with 200 photos', async () => {
  const manyStages = Array.from({ length: 20 }, () => createStageFixture({ kitId: kit.id }));
  const manyPhotos = manyStages.flatMap(({ id }) =>
    Array.from({ length: 10 }, (_, sortIndex) =>
      createPhotoFixture({ ownerType: 'stage', ownerId: id, sortIndex }),
    ),
  );
  mockListLayout({ width: 60, height: 60 });
  await openViewerFromGallery({ stages: manyStages, photos: [cover, ...manyPhotos] });

  await pressRadio('Photo 4, Assembly');
  await advanceTime(1000);

  expect(screen.getByText('4 of 200')).toBeOnTheScreen();
  expect(within(getPager()).getAllByTestId('photo-image')).toHaveLength(3);
  expect(screen.getAllByTestId('photo-image').length).toBeLessThan(30);
});

describe('Use as cover', () => {
  it('sets the first cover without a confirmation', async () => {
    const { database } = await openViewerFromGallery({
      kits: [{ ...kit, coverPhotoId: null }],
      photos: stagePhotos,
    });

    await chooseMenuOption('Use as cover');

    expect(getKit(database, kit.id).cover).not.toBeNull();
  });

  it('keeps the cover when the replacement is cancelled', async () => {
    const { database } = await openViewerFromGallery();

    await chooseMenuOption('Use as cover');
    await pressButton('Cancel');

    expect(getKit(database, kit.id).coverPhotoId).toBe(cover.id);
  });

  it('stays on the same photo in a viewer that was opened from the cover', async () => {
    await openViewerFromKitDetail('View cover photo');
    await pressRadio('Photo 3, Painting');

    await chooseMenuOption('Use as cover');
    await pressButton('Replace');

    expect(screen.getByText('Cover updated')).toBeOnTheScreen();
    expect(getPager()).toHaveAccessibilityValue({ text: '3 of 3, Painting' });
  });

  it('reports a full disk', async () => {
    fillDisk(await openViewerFromGallery());

    await chooseMenuOption('Use as cover');
    await pressButton('Replace');

    expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
  });

  it('is not offered for a photo whose file is missing', async () => {
    const { services } = await openViewerFromGallery();
    services.files.deleteFile(locatePhotoFile(stagePhotos[0].fileUri));

    await pressButton('Photo options');

    expect(screen.getByText('Open kit')).toBeOnTheScreen();
    expect(screen.queryByText('Use as cover')).toBeNull();
  });
});
