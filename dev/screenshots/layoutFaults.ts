/** Lists text that is clipped or overlaps other text. It runs in the page, so it refers to nothing outside itself. */
export function findLayoutFaults(): string[] {
  const TOLERANCE_PX = 2;
  /** The share of a line's box, at its top and at its bottom, that glyphs rarely reach. */
  const LINE_PADDING_RATIO = 0.15;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollable(element, { overflow }) {
    return /auto|scroll/.test(getComputedStyle(element)[overflow]);
  }

  /** Text in different layers may overlap: a bar floats over a scrolling list, and a toast over everything. */
  function findLayer(element) {
    return listAncestors(element).find(
      (ancestor) => ancestor.role === 'status' || AXES.some((axis) => isScrollable(ancestor, axis)),
    );
  }

  /** Crops a line to its visible part. Cropping by an ellipsis or by scrolling is not clipping. */
  function measureLine(element, { left, right, top, bottom, height }) {
    const padding = height * LINE_PADDING_RATIO;
    const box = { left, right, top: top + padding, bottom: bottom - padding };
    let isClipped = false;
    for (const axis of [...AXES].reverse()) {
      let canScroll = false;
      for (const ancestor of listAncestors(element)) {
        const style = getComputedStyle(ancestor);
        if (style[axis.overflow] === 'visible' && ancestor.role !== 'button') continue;
        canScroll ||= isScrollable(ancestor, axis);
        const bounds = ancestor.getBoundingClientRect();
        const start = Math.max(box[axis.start], bounds[axis.start]);
        const end = Math.min(box[axis.end], bounds[axis.end]);
        const croppedLength = box[axis.end] - box[axis.start] - (end - start);
        isClipped ||= croppedLength > TOLERANCE_PX && !canScroll && style.textOverflow !== 'ellipsis';
        Object.assign(box, { [axis.start]: start, [axis.end]: end });
        if (end <= start) return { box, isClipped };
      }
    }
    return { box, isClipped };
  }

  /** Measures word by word, because the space at the end of a wrapped line may overflow. */
  function listWordRects(textNode) {
    return [...textNode.data.matchAll(/\S+/g)].flatMap((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return [...range.getClientRects()];
    });
  }

  function doBoxesOverlap(first, second) {
    return AXES.every(
      ({ start, end }) =>
        Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE_PX,
    );
  }

  /** A badge lies on the icon of its control. */
  function isBadgeOnIcon(badge, icon) {
    return icon.ariaHidden && icon.nextElementSibling?.contains(badge);
  }

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const words = [...root.querySelectorAll('div, span, h1, a')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => !element.parentElement.closest('[aria-hidden="true"]'))
    .flatMap((element) =>
      [...element.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE)
        .flatMap(listWordRects)
        .map((rect) => ({
          ...measureLine(element, rect),
          element,
          layer: findLayer(element),
          name: element.ariaHidden
            ? `the icon in "${element.closest('[aria-label]')?.ariaLabel}"`
            : `"${element.textContent}"`,
        })),
    );

  const faults = words.flatMap((word, index) => [
    ...(word.isClipped ? [`${word.name} is clipped`] : []),
    ...words
      .slice(index + 1)
      .filter(({ element, layer }) => element !== word.element && layer === word.layer)
      .filter(({ box, element }) => doBoxesOverlap(word.box, box) && !isBadgeOnIcon(element, word.element))
      .map(({ name }) => `${word.name} overlaps ${name}`),
  ]);
  return [...new Set(faults)];
}
