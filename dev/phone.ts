import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { noAdSlot } from './adSlots';

registerApp(createDeviceServices(noAdSlot));
