import type { Services } from '@src/services/Services';
import type { Repositories } from '@src/storage/createRepositories';

/** The dependencies of a store factory. */
export interface StoreContext {
    services: Services;
    repositories: Repositories;
    /** Runs `write`; on failure, logs, shows the toast and resolves with false. */
    attemptSave: (write: () => Promise<void>) => Promise<boolean>;
}
