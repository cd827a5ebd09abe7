import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form creates. It is stable, so a second submit cannot duplicate it. */
export function useRecordId(): string {
  const [recordId] = useState(() => randomUUID());
  return recordId;
}
