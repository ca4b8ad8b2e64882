import { useState } from 'react';

type Entry<S> = { repeating: boolean; differed: boolean; submit(secret: S): void };

/** Takes a new secret twice. Where the two differ, either may hold the slip, so it starts again. */
export function useTwice<S extends string | readonly number[]>(onAgreed: (secret: S) => void): Entry<S> {
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);
  const submit = (secret: S): void => {
    if (first === String(secret)) return onAgreed(secret);
    setDiffered(first !== null);
    setFirst(first === null ? String(secret) : null);
  };
  return { repeating: first !== null, differed, submit };
}
