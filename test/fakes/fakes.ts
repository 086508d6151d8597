import type { DeviceSettings } from '../../src/domain/settings';
import type { Database } from '../../src/storage/database';
import { FakeCalendar } from './calendar.fake';
import { FakeClock, FakeDevice, FakeNetwork } from './environment.fake';
import { FakeFiles } from './files.fake';
import { FakePermission, type PermissionScenario } from './permission.fake';
import { FakeReminders } from './reminders.fake';
import { FakeStorage } from './storage.fake';
import { FakeSystem } from './system.fake';

export interface FakeOptions {
    now?: string;
    device?: Partial<DeviceSettings>;
    isOnline?: boolean;
    notifications?: PermissionScenario;
    calendar?: PermissionScenario;
}

/** Friday 12 March 2027, 10:00 in the default device zone, America/Los_Angeles. */
export const DEFAULT_NOW = '2027-03-12T18:00:00.000Z';

export type Fakes = ReturnType<typeof createFakes>;

/** The state of one simulated phone. It outlives an app process. */
export function createFakes(openConnection: () => Promise<Database>, options: FakeOptions = {}) {
    const clock = new FakeClock(options.now ?? DEFAULT_NOW);
    return {
        clock,
        device: new FakeDevice(options.device),
        network: new FakeNetwork(options.isOnline ?? true),
        reminders: new FakeReminders(clock, new FakePermission(options.notifications ?? 'grant')),
        calendar: new FakeCalendar(new FakePermission(options.calendar ?? 'grant')),
        files: new FakeFiles(),
        system: new FakeSystem(),
        storage: new FakeStorage(openConnection),
    };
}
