import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTemporaryFile } from '../helpers/createTestServices';
import { fillDisk } from '../helpers/fillDisk';
import {
  createKitFixture,
  createPaintFixture,
  createPhotoFixture,
  createStageFixture,
  createStagePaintFixture,
  CURRENT_TIMESTAMP,
} from '../helpers/fixtures';
import { renderApp } from '../helpers/renderApp';
import { advanceTime, pressButton } from '../helpers/userActions';

const CAPTURE_DURATION_MS = 5000;

const kit = createKitFixture({
  series: 'Orbit Frontier',
  status: 'completed',
  completedAt: CURRENT_TIMESTAMP,
});

async function openShareCard(collection = {}) {
  const context = await renderApp({ kits: [kit], ...collection });
  await pressButton(/^Kestrel/);
  await pressButton('Share card');
  return context;
}

function openShareCardWithCover(coverSize = {}) {
  const cover = createPhotoFixture({ ...coverSize, ownerType: 'kit', ownerId: kit.id });
  return openShareCard({ kits: [{ ...kit, coverPhotoId: cover.id }], photos: [cover] });
}

function delayCapture({ captureView, files }) {
  captureView.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS));
    return createTemporaryFile(files, Buffer.from('PNG'));
  });
}

function getCard() {
  return screen.getByRole('img', { name: /^Kestrel/ });
}

it('is not offered for a kit that is not Completed', async () => {
  await renderApp({ kits: [createKitFixture({ status: 'in_progress' })] });

  await pressButton(/^Kestrel/);

  expect(screen.queryByRole('button', { name: 'Share card' })).toBeNull();
});

it('shows the details of the kit', async () => {
  await openShareCard({ stages: [createStageFixture({ kitId: kit.id })] });

  const texts = within(getCard())
    .getAllByText(/./)
    .map((text) => text.props.children);

  expect(texts).toEqual([
    'HG',
    '1/144 · Orbit Frontier',
    'Kestrel Mk-II',
    'Completed 9 Jan 2027 · 1 stage',
    'Spruebook',
  ]);
});

it('names the paints of its swatches for a screen reader', async () => {
  const stage = createStageFixture({ kitId: kit.id });
  const paint = createPaintFixture({ code: 'L-05', name: 'Cobalt Blue' });
  const stagePaint = createStagePaintFixture({ stageId: stage.id, paintId: paint.id });

  await openShareCard({ stages: [stage], paints: [paint], stagePaints: [stagePaint] });

  expect(getCard()).toHaveAccessibleName(/L-05 Cobalt Blue$/);
});

it('ignores the system text size', async () => {
  await openShareCard();

  const texts = within(getCard()).getAllByText(/./);

  expect(texts.filter((text) => text.props.allowFontScaling !== false)).toHaveLength(0);
});

it.each([
  [{ width: 1200, height: 1600 }, 'contain'],
  [{ width: 1600, height: 1200 }, 'cover'],
])('shows a cover of %j with contentFit %s', async (coverSize, expectedContentFit) => {
  await openShareCardWithCover(coverSize);

  expect(screen.getByTestId('photo-image')).toHaveProp('contentFit', expectedContentFit);
});

it('disables Share while the cover loads', async () => {
  await openShareCardWithCover();

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it.each(['display', 'error'])(
  'enables Share after the %s event of the cover',
  async (eventName) => {
    await openShareCardWithCover();

    fireEvent(screen.getByTestId('photo-image'), eventName, { nativeEvent: {} });

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  },
);

it('shares on Retry after a failed capture', async () => {
  const { services } = await openShareCard();
  services.captureView.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await pressButton('Share');
  expect(screen.getByText('Could not share the card')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Could not share the card')).toBeNull();
});

it('offers Retry when the share sheet fails to open', async () => {
  const { services } = await openShareCard();
  services.sharing.shareFile.mockRejectedValueOnce(new Error('No activity found'));

  await pressButton('Share');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('reports a full disk', async () => {
  fillDisk(await openShareCard());

  await pressButton('Share');

  expect(screen.getByText('Could not save — free some space')).toBeOnTheScreen();
});

it('shares once after a double tap', async () => {
  const { services } = await openShareCard();
  delayCapture(services);

  await pressButton('Share');
  await pressButton('Share');
  await advanceTime(CAPTURE_DURATION_MS);

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('opens no share sheet if the screen is closed during the capture', async () => {
  const { services } = await openShareCard();
  delayCapture(services);

  await pressButton('Share');
  await pressButton('Close');
  await advanceTime(CAPTURE_DURATION_MS);

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
