import { getElementAt } from '@/domain/array';

/** Returns the index of the last of `sortedValues` that is at most `limit`, or -1 if there is none. */
export function findLastIndexAtMost(sortedValues: readonly number[], limit: number): number {
  let lowIndex = -1;
  let highIndex = sortedValues.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (getElementAt(sortedValues, middleIndex) <= limit) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
