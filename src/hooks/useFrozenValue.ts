import { useState } from 'react';

/** Returns `value`, or while `isFrozen` the last value from before it became true. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && value !== frozenValue) {
    setFrozenValue(value);
  }
  return isFrozen ? frozenValue : value;
}
