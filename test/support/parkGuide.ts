import type { Phone, PhoneOptions } from './phone';
import { pressButton, renderApp } from './renderApp';

/** Renders the app and opens the guide of the park `parkName`. */
export async function renderParkGuide(parkName: string, options?: PhoneOptions): Promise<Phone> {
    const phone = await renderApp(options);
    await pressButton(new RegExp(`^${parkName},`));
    return phone;
}
