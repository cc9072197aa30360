// Coordinates are relative to the board's visible frame. Worklets run on the UI thread.

export const COLUMN_GAP = 12;
export const DROP_ZONES_HEIGHT = 80;

const PHONE_COLUMN_WIDTH = 280;
const MIN_WIDE_COLUMN_WIDTH = 228;
const EDGE_WIDTH = 56;
// In points per millisecond.
const MAX_SCROLL_SPEED = 0.6;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type BoardLayout = Size & { columnCount: number; columnWidth: number; padding: number };

export function calculateLayout(size: Size, columnCount: number, isWide: boolean): BoardLayout {
  const padding = isWide ? 24 : 16;
  const fittingWidth = (size.width - 2 * padding + COLUMN_GAP) / columnCount - COLUMN_GAP;
  const columnWidth = isWide
    ? Math.max(MIN_WIDE_COLUMN_WIDTH, Math.floor(fittingWidth))
    : PHONE_COLUMN_WIDTH;
  return { ...size, columnCount, columnWidth, padding };
}

function isOverColumns(layout: BoardLayout, pointer: Point): boolean {
  "worklet";
  return pointer.y >= 0 && pointer.y < layout.height - DROP_ZONES_HEIGHT;
}

/** The index of the column that a drop at `pointer` targets, or -1. Won and Lost are the last two. */
export function findTargetIndex(layout: BoardLayout, pointer: Point, scrollOffset: number): number {
  "worklet";
  const { width, height, columnCount, columnWidth, padding } = layout;
  if (pointer.x < 0 || pointer.x > width || pointer.y < 0 || pointer.y > height) return -1;
  if (!isOverColumns(layout, pointer)) return columnCount - (pointer.x < width / 2 ? 2 : 1);
  const contentX = pointer.x + scrollOffset - padding + COLUMN_GAP / 2;
  const index = Math.floor(contentX / (columnWidth + COLUMN_GAP));
  return Math.min(Math.max(index, 0), columnCount - 1);
}

/** Points per millisecond: negative at the left edge, and faster the nearer the edge. */
export function getEdgeScrollSpeed(layout: BoardLayout, pointer: Point): number {
  "worklet";
  if (!isOverColumns(layout, pointer)) return 0;
  const leftDepth = Math.min(Math.max(EDGE_WIDTH - pointer.x, 0), EDGE_WIDTH);
  const rightDepth = Math.min(Math.max(EDGE_WIDTH - (layout.width - pointer.x), 0), EDGE_WIDTH);
  return (MAX_SCROLL_SPEED * (rightDepth - leftDepth)) / EDGE_WIDTH;
}
