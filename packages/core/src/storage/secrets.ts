/** The phone's keychain or keystore. Nothing here enters the journal or a backup. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
