import { action, makeObservable, observableRef } from 'mobx';
import type { Application } from '../services/DeviceServices';
import { RefusedActionError } from './RefusedActionError';

export interface Toast {
  readonly kind: 'success' | 'error';
  readonly message: string;
}

export class ToastStore {
  current: Toast | null = null;

  constructor(private readonly application: Application) {
    makeObservable(this, {
      current: observableRef,
      showSuccess: action,
      showError: action,
      dismiss: action,
    });
  }

  showSuccess(message: string): void {
    this.current = { kind: 'success', message };
  }

  showError(message: string): void {
    this.current = { kind: 'error', message };
  }

  /** Logs `error`, and shows a refusal's own message or `failureMessage`. */
  reportError(error: unknown, failureMessage: string): void {
    this.application.logError(error);
    this.showError(
      error instanceof RefusedActionError ? error.userMessage : failureMessage,
    );
  }

  dismissMessage(message: string): void {
    if (this.current?.message === message) {
      this.dismiss();
    }
  }

  dismiss(): void {
    this.current = null;
  }
}
