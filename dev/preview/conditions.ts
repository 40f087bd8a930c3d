import { observable, runInAction } from 'mobx';
import type { Conditions } from './PreviewControls';

const STORAGE_KEY = 'conditions';

export const DEFAULT_CONDITIONS: Conditions = {
  cameraAccess: 'prompt',
  cameraSourceIndex: 0,
  clockOffsetMilliseconds: 0,
  timeZone: null,
  countryCode: 'US',
  colorScheme: 'system',
  fontScale: 1,
  freeByteCount: null,
  fileDelayMilliseconds: 0,
  renderDelayMilliseconds: 0,
  pendingFaults: [],
};

function loadConditions(): Conditions {
  const storedJson = localStorage.getItem(STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_CONDITIONS, ...JSON.parse(storedJson) };
}

const conditions = observable.box(loadConditions(), { deep: false });

function reloadConditions(): void {
  runInAction(() => conditions.set(loadConditions()));
}

// The frame page and the phone page see each other's changes through this.
window.addEventListener('storage', reloadConditions);

/** Observable. The conditions survive a relaunch. */
export function getConditions(): Conditions {
  return conditions.get();
}

export function setConditions(changes: Partial<Conditions>): void {
  const json = JSON.stringify({ ...loadConditions(), ...changes });
  localStorage.setItem(STORAGE_KEY, json);
  reloadConditions();
}
