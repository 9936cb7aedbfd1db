import { useState } from 'react';

/**
 * Returns `value`, or its last non-null value. A sheet or screen can render once more after its
 * event or session has ended and before it unmounts.
 */
export function useLastValue<Value>(value: Value | null, name: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  const result = value ?? lastValue;
  if (result === null) throw new Error(`Component mounted while ${name} is null`);
  return result;
}
