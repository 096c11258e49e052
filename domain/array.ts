/** Returns `items[index]`, or throws a RangeError. For indexes that an invariant keeps in range. */
export function getElementAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}
