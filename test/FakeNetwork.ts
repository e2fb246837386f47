import type { NetworkAdapter } from '../src/adapters/network';
import { createEmitter } from '../src/utils/createEmitter';

export class FakeNetwork implements NetworkAdapter {
  isOnline = true;
  private readonly changes = createEmitter<[boolean]>();

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  refresh() {
    this.changes.emit(this.isOnline);
  }

  /** While offline, the fake adapters' `fetch` rejects. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.refresh();
  }
}
