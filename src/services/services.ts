import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import type { Direction } from '../domain/language';
import type { Database } from '../storage/database';
import type { AdSlot } from './adSlot.service';
import type { DeviceCalendar } from './calendar.service';
import type { DateTimePicker } from './dateTimePicker.service';
import type { Clock, Device, Network } from './environment.service';
import type { Files } from './files.service';
import type { MapViewProps } from './map.service';
import type { Reminders } from './reminders.service';
import type { System } from './system.service';
import type { WebViewProps } from './webView.service';

export interface DirectionViewProps extends ViewProps {
    direction: Direction;
}

/** Everything that depends on the platform. Each entry point supplies an implementation. */
export interface Services {
    openDatabase(): Promise<Database>;
    createUuid(): string;
    logError(error: unknown): void;
    clock: Clock;
    device: Device;
    network: Network;
    reminders: Reminders;
    calendar: DeviceCalendar;
    files: Files;
    system: System;
    adSlot: AdSlot;
    dateTimePicker: DateTimePicker;
    /** Sets the layout direction of its children. */
    DirectionView: ComponentType<DirectionViewProps>;
    WebView: ComponentType<WebViewProps>;
    /** `null` in a build without a Google Maps key. */
    MapView: ComponentType<MapViewProps> | null;
}
