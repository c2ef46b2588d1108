import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the `id` of a write. A retry with the same values keeps its id, so the
 * server stores it once. Edited values get a new id, or the server would answer with the earlier row.
 */
export function useIdempotencyKey(): (values: object) => string {
  const lastAttempt = useRef<{ valuesHash: string; id: string }>(null);
  return (values) => {
    const valuesHash = hashKey([values]);
    if (lastAttempt.current?.valuesHash !== valuesHash)
      lastAttempt.current = { valuesHash, id: randomUUID() };
    return lastAttempt.current.id;
  };
}
