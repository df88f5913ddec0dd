import type { Clock } from '../time/clock.ts';
import type { Recognizer, RecognizerEvent } from './recognizer.ts';

const START_WITHIN_MS = 5000;
const END_WITHIN_MS = 2000;

/** One life of the recognizer, which always comes to an end, whatever the system does or fails to do. */
export interface RecognizerRun {
  /** The error's code, if there was one. */
  readonly ended: Promise<string | null>;
  stop(): void;
}

export function runRecognizer(
  recognizer: Recognizer,
  clock: Clock,
  language: string,
  onEvent: (event: Exclude<RecognizerEvent, { type: 'failed' | 'ended' }>) => void,
): RecognizerRun {
  let stop = (): void => undefined;
  const ended = new Promise<string | null>((resolve) => {
    let started = false;
    let stopping = false;
    let error: string | null = null;
    let cancelDeadline = clock.after(START_WITHIN_MS, () => {
      error = 'no-start';
      giveUp();
    });

    function end(): void {
      cancelDeadline();
      recognition.detach();
      resolve(error);
    }

    function giveUp(): void {
      end();
      recognition.abort();
    }

    function expectEnd(): void {
      cancelDeadline();
      cancelDeadline = clock.after(END_WITHIN_MS, giveUp);
    }

    function close(): void {
      expectEnd();
      recognition.stop();
    }

    // A phone has one stream of events, so what comes before `started` may be left over from the last run.
    const recognition = recognizer.listen(language, (event) => {
      if (event.type === 'failed') {
        if (!started && event.code === 'aborted') return;
        error = event.code;
        return expectEnd();
      }
      if (event.type === 'ended') return started || error !== null ? end() : undefined;
      if (event.type === 'started' && !started) {
        started = true;
        cancelDeadline();
        if (stopping) close();
      }
      if (started) onEvent(event);
    });

    // On iOS a stop can overtake a start and leave the microphone open, so it waits for `started`.
    stop = () => {
      if (started && !stopping) close();
      stopping = true;
    };
  });
  return { ended, stop };
}
