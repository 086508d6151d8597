import type { DeviceSettings } from '../../src/domain/settings';
import type { Clock, Device, Network } from '../../src/services/environment.service';
import { createEmitter } from './emitter';

/** Time moves only through `advanceTo`. */
export class FakeClock implements Clock {
    readonly advanceEvents = createEmitter();
    private nowMs: number;

    constructor(instant: string) {
        this.nowMs = Date.parse(instant);
    }

    getNowMs(): number {
        return this.nowMs;
    }

    advanceTo(instant: string): void {
        this.nowMs = Date.parse(instant);
        this.advanceEvents.emit();
    }
}

export class FakeDevice implements Device {
    settings: DeviceSettings;
    private readonly foregroundEvents = createEmitter();
    readonly subscribeToForeground = this.foregroundEvents.subscribe;

    constructor(settings: Partial<DeviceSettings> = {}) {
        this.settings = {
            timeZone: 'America/Los_Angeles',
            languageTags: ['en-US'],
            regionCode: 'US',
            is24HourClock: null,
            distanceUnits: 'imperial',
            temperatureUnits: 'imperial',
            fontScale: 1,
            ...settings,
        };
    }

    getSettings(): DeviceSettings {
        return this.settings;
    }

    /** Simulates a return from the background, during which `changedSettings` took effect. */
    enterForeground(changedSettings: Partial<DeviceSettings> = {}): void {
        this.settings = { ...this.settings, ...changedSettings };
        this.foregroundEvents.emit();
    }
}

export class FakeNetwork implements Network {
    private readonly changes = createEmitter<boolean>();
    readonly subscribeToChanges = this.changes.subscribe;

    constructor(private hasConnection: boolean) {}

    async isOnline(): Promise<boolean> {
        return this.hasConnection;
    }

    setOnline(isOnline: boolean): void {
        this.hasConnection = isOnline;
        this.changes.emit(isOnline);
    }
}
