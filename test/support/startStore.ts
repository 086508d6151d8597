import { resumeApp, startApp } from '../../src/store/lifecycle.thunks';
import { createAppStore } from '../../src/store/store';
import type { Phone } from './phone';

const { setImmediate } = jest.requireActual('node:timers/promises');

/** Resolves when every pending promise has settled. The fakes use no timers. */
export function flushPromises(): Promise<void> {
    return setImmediate();
}

/** Starts an app process on `phone` without screens. */
export async function startStore(phone: Phone) {
    const store = createAppStore(phone.services);
    await store.dispatch(startApp());
    await store.dispatch(resumeApp());
    return store;
}
