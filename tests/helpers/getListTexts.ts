import { screen } from '@testing-library/react-native';

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Returns the matching texts in row order. FlashList recycles rows, so tree order differs. */
export function getListTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((element) => element.props.children);
}
