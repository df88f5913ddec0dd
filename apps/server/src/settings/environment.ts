import type { Reader } from './readers.ts';

export type Env = Record<string, string | undefined>;

/** Reads settings and collects everything that is wrong with them. No problem quotes a value: it may be a key. */
export class Environment {
  readonly problems: string[] = [];
  readonly #env: Env;

  constructor(env: Env) {
    this.#env = env;
  }

  anySet(...names: string[]): boolean {
    return names.some((name) => this.#env[name]);
  }

  optional<Value>(name: string, reader: Reader<Value>): Value | undefined {
    const given = this.#env[name];
    if (!given) return undefined;
    try {
      const value = reader.read(given);
      if (value !== undefined) return value;
    } catch {
      // Reported below in our own words.
    }
    this.problems.push(`${name} must be ${reader.expected}.`);
    return undefined;
  }

  /** The result holds only while `problems` is empty. */
  needed<Value>(name: string, reader: Reader<Value>): Value {
    if (!this.anySet(name)) this.problems.push(`${name} must be set.`);
    return this.optional(name, reader) as Value;
  }
}
