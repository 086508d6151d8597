import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
    ],
};

function findChromiumOnPath(): string | undefined {
    return (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find((filePath: string) => existsSync(filePath));
}
