// Distributes boxes over pages.
import {splitBox, sumHeights} from './boxes.js';

/**
 * @typedef {import('./boxes.js').Box & object} FlowBox
 * @property {boolean} [isPageStart]
 * @property {boolean} [isKeptWithPrevious] Honored unless the kept boxes are together taller than a page.
 * @property {import('./boxes.js').Box} [pageHeader] Precedes the box when it starts or continues on a new page.
 */

export const keepWithPrevious = box => ({...box, isKeptWithPrevious: true});

function groupKeptBoxes(boxes) {
  const groups = [];
  for (const box of boxes) {
    if (!box.isKeptWithPrevious) {
      groups.push([]);
    }
    groups.at(-1).push(box);
  }
  return groups;
}

/**
 * Returns the boxes of each page. A box is split only when it is taller than a page.
 * @param {FlowBox[]} boxes
 */
export function paginateBoxes(boxes, pageHeight) {
  const pages = [[]];
  let freeHeight = pageHeight;

  function appendBox(box) {
    pages.at(-1).push(box);
    freeHeight -= box.height;
  }

  function startPage({pageHeader}) {
    pages.push([]);
    freeHeight = pageHeight;
    if (pageHeader) {
      appendBox(pageHeader);
    }
  }

  const fitsOnlyOnNewPage = ({pageHeader}, height) =>
    height > freeHeight && height + (pageHeader?.height ?? 0) <= pageHeight;

  function placeBox(box) {
    if (fitsOnlyOnNewPage(box, box.height)) {
      startPage(box);
    }
    let rest = box;
    while (rest.height > freeHeight) {
      const parts = splitBox(rest, freeHeight);
      appendBox(parts[0]);
      startPage(box);
      rest = parts[1];
    }
    appendBox(rest);
  }

  for (const group of groupKeptBoxes(boxes)) {
    const [firstBox] = group;
    if (
      firstBox.isPageStart ||
      fitsOnlyOnNewPage(firstBox, sumHeights(group))
    ) {
      startPage(firstBox);
    }
    group.forEach(placeBox);
  }
  return pages;
}
