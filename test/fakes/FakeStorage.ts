import type { KeyValueStorage } from '@src/services/Services';

/** An in-memory map whose reads and writes can be made to reject or hang. */
export class FakeStorage implements KeyValueStorage {
    values = new Map<string, string>();
    readKeys: string[] = [];
    writtenKeys: string[] = [];
    /** A read or write rejects if its key matches. */
    failingReads: RegExp | null = null;
    failingWrites: RegExp | null = null;
    /** `setItem` never settles if its key matches. */
    hangingWrites: RegExp | null = null;

    getItem = async (key: string) => {
        if (this.failingReads?.test(key)) {
            throw new Error(`getItem rejected for key ${key}`);
        }
        this.readKeys.push(key);
        return this.values.get(key) ?? null;
    };

    setItem = async (key: string, value: string) => {
        if (this.hangingWrites?.test(key)) {
            await new Promise(() => {});
        }
        this.recordWrite(key);
        this.values.set(key, value);
    };

    removeItem = async (key: string) => {
        this.recordWrite(key);
        this.values.delete(key);
    };

    getAllKeys = async () => [...this.values.keys()];

    getJson(key: string) {
        return JSON.parse(this.values.get(key) ?? 'null');
    }

    setJson(key: string, value: unknown) {
        this.values.set(key, JSON.stringify(value));
    }

    listSessions() {
        return [...this.values.keys()]
            .filter((key) => key.startsWith('sessions.v1.'))
            .flatMap((key) => this.getJson(key));
    }

    private recordWrite(key: string) {
        if (this.failingWrites?.test(key)) {
            throw new Error(`Write rejected for key ${key}`);
        }
        this.writtenKeys.push(key);
    }
}
