import { createStore, type StoreApi } from 'zustand/vanilla';

import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore } from '@/lib/utils/store';

import type { JsonFile } from './JsonFile';

/** An observable value backed by a JsonFile. The store only ever holds what the file holds. */
export class PersistedState<Value> {
  private readonly state: StoreApi<Value>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly file: JsonFile<Value>,
    initialValue: Value,
  ) {
    this.state = createStore(() => initialValue);
  }

  get store(): ReadableStore<Value> {
    return this.state;
  }

  loadValue(): Promise<void> {
    return this.queue.runTask(async () => {
      const value = await this.file.readValue();
      if (value !== null) this.state.setState(value, true);
    });
  }

  /** Writes the result of `update`, then publishes it. On `common/STORAGE_FAILED` the value is unchanged. */
  updateValue(update: (value: Value) => Value): Promise<void> {
    return this.queue.runTask(async () => {
      const value = update(this.state.getState());
      if (value === this.state.getState()) return;
      await this.file.writeValue(value);
      this.state.setState(value, true);
    });
  }
}
