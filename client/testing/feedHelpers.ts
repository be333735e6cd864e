import { screen } from "@testing-library/react-native";

export const MINUTES_PER_DAY = 24 * 60;
export const BY_SAM = { authorUserId: "user-2", authorName: "Sam" };

/** FlashList recycles its rows, so their order in the tree can differ from their order in the list. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

export function getRowLabels() {
  return screen
    .queryAllByLabelText(/^Feed, (Alex|Sam|Noor)/)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(({ props }) => props.accessibilityLabel);
}
