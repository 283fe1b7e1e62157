import type { Rect, Size } from '../../../src/types/geometry';
import { createCanvasContext } from './canvas';

const EDGE_GRID_SIZE = 48;

type Span = { cellIndex: number; cellCount: number; start: number; length: number };

/** Along one axis: the first cell stretched backwards, all cells, the last stretched forwards. */
function getSpans(sampleLength: number, margin: number): Span[] {
  const overlap = sampleLength / EDGE_GRID_SIZE;
  const length = margin + overlap;
  return [
    { cellIndex: 0, cellCount: 1, start: -margin, length },
    { cellIndex: 0, cellCount: EDGE_GRID_SIZE, start: 0, length: sampleLength },
    { cellIndex: EDGE_GRID_SIZE - 1, cellCount: 1, start: sampleLength - overlap, length },
  ];
}

/** Draws `rect` of `sample`. Where it exceeds the sample, the averaged edge colors continue. */
export function drawSensorImage(sample: ImageBitmap, rect: Rect, size: Size): OffscreenCanvas {
  const grid = createCanvasContext({ width: EDGE_GRID_SIZE, height: EDGE_GRID_SIZE });
  grid.drawImage(sample, 0, 0, EDGE_GRID_SIZE, EDGE_GRID_SIZE);

  const context = createCanvasContext(size);
  context.scale(size.width / rect.width, size.height / rect.height);
  context.translate(-rect.x, -rect.y);
  for (const column of getSpans(sample.width, rect.width)) {
    for (const row of getSpans(sample.height, rect.height)) {
      const cells = [column.cellIndex, row.cellIndex, column.cellCount, row.cellCount] as const;
      context.drawImage(grid.canvas, ...cells, column.start, row.start, column.length, row.length);
    }
  }
  context.drawImage(sample, 0, 0);
  return context.canvas;
}
