import { action, makeObservable, observableRef } from 'mobx';
import type { KeyValueStorage } from '../services/DeviceServices';
import type { Decoded, Decoder } from './decoders';

type State<Value> =
  | { readonly status: 'unloaded' | 'unreadable' }
  | {
      readonly status: 'loaded';
      readonly value: Value;
      readonly invalidText: string | null;
    };

/** One storage key and its last committed value, observable by MobX. */
export class StoredValue<Value> {
  private state: State<Value> = { status: 'unloaded' };

  constructor(
    private readonly storage: KeyValueStorage,
    readonly key: string,
    private readonly decoder: Decoder<Value>,
  ) {
    makeObservable<this, 'state' | 'setState'>(this, {
      state: observableRef,
      setState: action,
    });
  }

  get status(): State<Value>['status'] {
    return this.state.status;
  }

  get value(): Value {
    return this.state.status === 'loaded'
      ? this.state.value
      : this.defaultValue;
  }

  get defaultValue(): Value {
    return this.decoder.defaultValue;
  }

  /** The stored text, if `value` lacks part of it. */
  get invalidText(): string | null {
    return this.state.status === 'loaded' ? this.state.invalidText : null;
  }

  /** Reads the key unless it is loaded. Rejects if the read fails. */
  async load(): Promise<void> {
    if (this.state.status === 'loaded') {
      return;
    }
    let text: string | null;
    try {
      text = await this.storage.getItem(this.key);
    } catch (error) {
      this.setState({ status: 'unreadable' });
      throw error;
    }
    const { value, isComplete } = this.decodeText(text);
    this.setState({
      status: 'loaded',
      value,
      invalidText: isComplete ? null : text,
    });
  }

  /** Called by `Transaction` after `value` has been written. */
  applyCommit(value: Value): void {
    this.setState({ status: 'loaded', value, invalidText: null });
  }

  private decodeText(text: string | null): Decoded<Value> {
    if (text === null) {
      return { value: this.defaultValue, isComplete: true };
    }
    try {
      return this.decoder.decode(JSON.parse(text));
    } catch {
      return { value: this.defaultValue, isComplete: false };
    }
  }

  private setState(state: State<Value>): void {
    this.state = state;
  }
}
