import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareFile, shareText } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CARD = { directory: 'exports', name: 'card.png' };

afterEach(() => jest.clearAllMocks());

it('shares the URI of a file with its MIME type', async () => {
  await shareFile(CARD, 'image/png');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/card.png`, {
    mimeType: 'image/png',
  });
});

it('does not share a file while the sheet is open', async () => {
  await Promise.all([shareFile(CARD, 'image/png'), shareFile(CARD, 'image/png')]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareText('C1 White');

  expect(Share.share).toHaveBeenCalledWith({ message: 'C1 White' });
});

it('shares text again after a call that never settles', () => {
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => undefined));

  shareText('C1 White');
  shareText('C2 Black');

  expect(Share.share).toHaveBeenLastCalledWith({ message: 'C2 Black' });
});
