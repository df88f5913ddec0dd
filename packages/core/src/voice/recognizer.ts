export type RecognizerEvent =
  | { type: 'started' }
  | { type: 'heard'; text: string; final: boolean }
  /** Loudness, from 0 to 1. */
  | { type: 'level'; level: number }
  /** `code` is a Web Speech error name, which the phones' module uses too. */
  | { type: 'failed'; code: string }
  | { type: 'ended' };

/** Language tags, by whether their model is on the device. */
export interface SpeechModels {
  installed: string[];
  downloadable: string[];
}

export type MicrophoneAccess = 'granted' | 'denied' | 'unasked' | 'no-microphone';

export interface Recognition {
  /** Closes the microphone. The last words and `ended` follow. */
  stop(): void;
  /** Closes the microphone of a recognizer that has stopped answering. */
  abort(): void;
  /** No event is delivered after this. */
  detach(): void;
}

/** Speech recognition that cannot use a network. */
export interface Recognizer {
  /** Null where the system cannot promise that. It may list more languages than those wanted. */
  models(wanted: string[]): Promise<SpeechModels | null>;
  /** Resolves when the model has arrived, or when the system has taken the download over. */
  download(language: string): Promise<void>;
  access(): Promise<MicrophoneAccess>;
  requestAccess(): Promise<MicrophoneAccess>;
  listen(language: string, onEvent: (event: RecognizerEvent) => void): Recognition;
}
