import { useCallback, useRef, useState } from 'react';
import { attempt } from './attempt';

interface Outcome<Result> {
  busy: boolean;
  /** Of the latest command, once it has ended. */
  result: Result | null;
  run(command: () => Promise<Result | null>): void;
}

/** Runs one slow command at a time, so that a second tap cannot buy or send twice. */
export function useOutcome<Result>(): Outcome<Result> {
  const [busy, setBusy] = useState(false);
  const [result, setResult] = useState<Result | null>(null);
  const running = useRef(false);
  const run = useCallback((command: () => Promise<Result | null>) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setResult(null);
    const ended = (): void => {
      running.current = false;
      setBusy(false);
    };
    attempt(command().then(setResult).finally(ended));
  }, []);
  return { busy, result, run };
}
