import type { DeviceServices } from '../../src/services/DeviceServices';

type AsyncMethodName<Service> = {
  [Name in keyof Service & string]: Service[Name] extends (
    ...args: never[]
  ) => Promise<unknown>
    ? Name
    : never;
}[keyof Service & string];

/** An asynchronous method of `DeviceServices`, such as `storage.multiSet`. */
export type CallName = {
  [
    Service in keyof DeviceServices
  ]: `${Service}.${AsyncMethodName<DeviceServices[Service]>}`;
}[keyof DeviceServices];

export interface DeviceCall {
  readonly name: CallName;
  readonly args: readonly unknown[];
}

export type CallPredicate = (call: DeviceCall) => boolean;

/** A name, a predicate, or an index in which 0 is the next call. */
export type CallSelector = CallName | CallPredicate | number;

/** Selects the reads of each key that starts with `keyPrefix`. */
export function selectRead(keyPrefix: string): CallPredicate {
  return ({ name, args: [key] }) =>
    name === 'storage.getItem' && String(key).startsWith(keyPrefix);
}

/** Selects the commits that write a key that starts with `keyPrefix`. */
export function selectWrite(keyPrefix: string): CallPredicate {
  return ({ name, args: [entries] }) =>
    name === 'storage.multiSet' &&
    Object.keys(entries as object).some((key) => key.startsWith(keyPrefix));
}

export function createCallPredicate(selector: CallSelector): CallPredicate {
  if (typeof selector === 'function') {
    return selector;
  }
  if (typeof selector === 'string') {
    return ({ name }) => name === selector;
  }
  let index = -1;
  return () => {
    index += 1;
    return index === selector;
  };
}
