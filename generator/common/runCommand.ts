import { ContentError } from './ContentError';

/** Runs a command-line entry point. A `ContentError` is printed and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        if (!(error instanceof ContentError)) {
            throw error;
        }
        console.error(error.message);
        process.exitCode = 1;
    }
}
