import type { VertexRange } from './route';

/** Merges runs of equal values into spans. `values[i]` describes the segment from vertex i to i + 1. */
export function groupIntoSpans<Value extends object>(
  values: readonly (Value | null)[],
): (Value & VertexRange)[] {
  const spans: (Value & VertexRange)[] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    const lastSpan = spans.at(-1);
    const continuesRun = JSON.stringify(value) === JSON.stringify(values[index - 1]);
    if (lastSpan && continuesRun) lastSpan.endIndex = index + 1;
    else spans.push({ ...value, startIndex: index, endIndex: index + 1 });
  });
  return spans;
}
