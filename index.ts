import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { startApp } from '@/runtime/start';
import { createStoreBilling } from '@/services/billing/store-billing';
import { createDeviceServices } from '@/services/device-services';
import { createDevicePush } from '@/services/push/device-push';

const device = createDeviceServices();

startApp({
  ...device,
  dataSet: OFFICIAL_DATA_SET,
  billing: createStoreBilling(),
  push: createDevicePush(device.api),
});
