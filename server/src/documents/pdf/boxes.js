// The unit of layout. A box has a size and a flat list of shapes, so it can be measured and split before anything is drawn.
import {sumBy} from '@smetka/domain/collections';

/**
 * @typedef {object} Box
 * @property {number} width
 * @property {number} height
 * @property {{type: string, x: number, y: number, height: number}[]} shapes Relative to the top left corner,
 *   in drawing and reading order. drawing.js defines the types.
 */

export function buildShapeBox(type, width, height, properties) {
  return {
    width,
    height,
    shapes: [{type, x: 0, y: 0, width, height, properties}],
  };
}

export function buildRectangle(width, height, color, radius = 0) {
  return buildShapeBox('rectangle', width, height, {color, radius});
}

export const buildSpacer = height => ({width: 0, height, shapes: []});

function appendShapes(target, {shapes}, offsetX, offsetY) {
  for (const {type, x, y, width, height, properties} of shapes) {
    target.push({
      type,
      x: x + offsetX,
      y: y + offsetY,
      width,
      height,
      properties,
    });
  }
  return target;
}

/** Returns `boxes` from top to bottom. */
export function stackBoxes(boxes) {
  const stack = buildSpacer(0);
  for (const box of boxes) {
    appendShapes(stack.shapes, box, 0, stack.height);
    stack.width = Math.max(stack.width, box.width);
    stack.height += box.height;
  }
  return stack;
}

/** Returns `boxes` from left to right, `gap` apart. */
export function joinColumns(boxes, gap = 0) {
  const row = {width: -gap, height: 0, shapes: []};
  for (const box of boxes) {
    appendShapes(row.shapes, box, row.width + gap, 0);
    row.width += gap + box.width;
    row.height = Math.max(row.height, box.height);
  }
  return row;
}

export function padBox(box, {top = 0, bottom = 0, sides = 0}) {
  return {
    width: box.width + 2 * sides,
    height: top + box.height + bottom,
    shapes: appendShapes([], box, sides, top),
  };
}

export function addBackground(box, color, radius) {
  const {shapes} = buildRectangle(box.width, box.height, color, radius);
  return {...box, shapes: [...shapes, ...box.shapes]};
}

export const sumHeights = boxes => sumBy(boxes, box => box.height);

/** Returns the part of `box` that fits in `height`, and the rest. Only a rectangle is cut; any other shape moves whole. */
export function splitBox(box, height) {
  const isCuttable = shape => shape.type === 'rectangle';
  const isOverflowing = shape => shape.y + shape.height > height;
  const clipShape = (shape, top, bottom) => {
    const y = Math.max(shape.y, top);
    return {
      ...shape,
      y: y - top,
      height: Math.min(shape.y + shape.height, bottom) - y,
    };
  };
  const firstShapes = box.shapes.filter(shape =>
    isCuttable(shape) ? shape.y < height : !isOverflowing(shape),
  );
  const restShapes = box.shapes.filter(isOverflowing);
  const restTop = Math.min(
    height,
    ...restShapes.filter(shape => !isCuttable(shape)).map(shape => shape.y),
  );
  return [
    {
      ...box,
      height,
      shapes: firstShapes.map(shape => clipShape(shape, 0, height)),
    },
    {
      ...box,
      height: box.height - restTop,
      shapes: restShapes.map(shape => clipShape(shape, restTop, box.height)),
    },
  ];
}
