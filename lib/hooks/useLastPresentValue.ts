import { useState } from 'react';

/** Returns `value`, or its last non-null value: for example, the content of a sheet while it closes. */
export function useLastPresentValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
