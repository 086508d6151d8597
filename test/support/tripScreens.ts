import type { PhoneOptions } from './phone';
import { openTab, pressButton, renderApp } from './renderApp';
import { TRIP_SCENARIO } from './tripScenario';

export async function renderTripList(options: PhoneOptions = {}) {
    const phone = await renderApp({ ...TRIP_SCENARIO, ...options });
    await openTab('Trips');
    return phone;
}

/** Opens the trip that has the default title of `buildTrip`. */
export async function renderTripDetail(options: PhoneOptions = {}) {
    const phone = await renderTripList(options);
    await pressButton('Summer in Yosemite');
    return phone;
}
