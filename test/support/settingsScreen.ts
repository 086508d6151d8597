import type { Phone, PhoneOptions } from './phone';
import { openTab, renderApp } from './renderApp';

export async function renderSettings(options?: PhoneOptions): Promise<Phone> {
    const phone = await renderApp(options);
    await openTab('Settings');
    return phone;
}
