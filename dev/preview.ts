import { registerApp } from '../src/registerApp';
import { createFakes, DEFAULT_NOW } from '../test/fakes/fakes';
import { noAdSlot } from './adSlots';
import { openPreviewDatabase } from './previewDatabase';
import { parsePreviewOptions } from './previewOptions';
import { sampleAdSlot } from './sampleAdSlot';
import { PreviewDirectionView } from './standIns/PreviewDirectionView';
import { createPreviewMapView } from './standIns/PreviewMapView';
import { PreviewPicker } from './standIns/PreviewPicker';
import { createPreviewWebView } from './standIns/PreviewWebView';

const options = parsePreviewOptions(window.location.search);
const hasData = options.scenario !== 'empty';
const units = options.region === 'US' ? 'imperial' : 'metric';

const fakes = createFakes(() => openPreviewDatabase(options), {
    now: options.now ?? (hasData ? DEFAULT_NOW : new Date().toISOString()),
    isOnline: options.network !== 'offline',
    notifications: options.notifications ?? (hasData ? 'granted' : 'grant'),
    calendar: options.calendar,
    device: {
        timeZone: options.timeZone,
        languageTags: [options.language],
        regionCode: options.region,
        fontScale: options.fontScale,
        distanceUnits: units,
        temperatureUnits: units,
    },
});
fakes.storage.shouldFailToOpen = options.storage === 'unreadable';
fakes.storage.remainingWriteCount = options.storage === 'full' ? 0 : Infinity;
if (options.exactAlarms === 'restricted') {
    fakes.reminders.simulateAndroid();
}

Object.assign(window, { fakes });
// The browser selects the font for Chinese, Japanese and Korean by this attribute.
document.documentElement.lang = options.language;

registerApp({
    ...fakes,
    openDatabase: () => fakes.storage.openDatabase(),
    createUuid: () => crypto.randomUUID(),
    logError: console.warn,
    adSlot: options.ad === 'sample' ? sampleAdSlot : noAdSlot,
    dateTimePicker: { kind: 'inline', InlinePicker: PreviewPicker },
    DirectionView: PreviewDirectionView,
    WebView: createPreviewWebView(options.network),
    MapView: createPreviewMapView(options.network),
});
