import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 90_000,
    use: {
        baseURL: `http://127.0.0.1:${PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/New_York',
        launchOptions: {
            executablePath: which.sync(
                String(process.env.CHROMIUM_PATH ?? 'chromium'),
            ),
        },
    },
    projects: [
        { name: 'flows', testDir: 'test/e2e' },
        { name: 'screenshots', testDir: 'scripts/screenshots' },
        { name: 'bench', testDir: 'scripts/bench', timeout: 300_000 },
    ],
    webServer: {
        command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`,
        port: PORT,
    },
});
