import { View } from 'react-native';

const VIEWPORT_SIZE = { width: 390, height: 844 };
const measureLayout = jest.mocked(View.prototype.measureLayout);

/**
 * Gives FlashList a viewport and items of `itemSize` until the end of the current test. Otherwise
 * every view measures zero, so the list mounts all of its items.
 */
export function mockListLayout(itemSize: { width: number; height: number }) {
  measureLayout.mockImplementation(function reportSize(_ancestor, onSuccess) {
    const { width, height } = 'index' in this.props ? itemSize : VIEWPORT_SIZE;
    onSuccess(0, 0, width, height);
  });
}

afterEach(() => measureLayout.mockReset());
