import { calculateLayout, findTargetIndex, getEdgeScrollSpeed } from "../board-geometry";

const layout = calculateLayout({ width: 390, height: 660 }, 6, false);

test.each([
  ["the first column", { x: 150, y: 200 }, 0, 0],
  ["the partly visible second column", { x: 330, y: 200 }, 0, 1],
  ["a column scrolled into view", { x: 150, y: 200 }, 876, 3],
  ["the Won zone", { x: 100, y: 620 }, 0, 4],
  ["the Lost zone", { x: 300, y: 620 }, 0, 5],
  ["the area above the board", { x: 150, y: -10 }, 0, -1],
])("finds the target of a drop on %s", (_name, pointer, scrollOffset, expectedIndex) => {
  expect(findTargetIndex(layout, pointer, scrollOffset)).toBe(expectedIndex);
});

test.each([
  ["the left edge", { x: 5, y: 200 }, -1],
  ["the middle", { x: 195, y: 200 }, 0],
  ["the right edge", { x: 385, y: 200 }, 1],
  ["the edge of a drop zone", { x: 385, y: 620 }, 0],
])("gives the scroll direction at %s", (_name, pointer, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(layout, pointer))).toBe(expectedSign);
});
