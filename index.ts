import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createFeedAdSlot } from './src/services/device/feedAdSlot';

registerApp(createDeviceServices(createFeedAdSlot(process.env.EXPO_PUBLIC_AD_FEED_URL)));
