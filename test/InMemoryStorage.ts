import type { KeyValueStorage } from '../src/adapters/storage';

export class InMemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, every call rejects with it, as a locked keychain or a full disk does. */
  error: Error | null = null;

  async getItem(key: string) {
    if (this.error) throw this.error;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.error) throw this.error;
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.error) throw this.error;
    this.items.delete(key);
  }
}
