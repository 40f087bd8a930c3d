import { type Settings, settingsSchema } from '../models/settings';
import { commitChange } from './commitChange';
import type { StoreDependencies } from './StoreDependencies';

export class PreferenceStore {
  constructor(private readonly dependencies: StoreDependencies) {}

  get settings(): Settings {
    return this.dependencies.database.settings.value;
  }

  updateSettings(change: Partial<Settings>): Promise<boolean> {
    return commitChange(this.dependencies, (transaction) =>
      transaction.update(this.dependencies.database.settings, (settings) =>
        settingsSchema.parse({ ...settings, ...change }),
      ),
    );
  }
}
