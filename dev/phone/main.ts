import { createStandInBilling } from '@/dev/billing/phone-billing';
import { SAMPLE_DATA_SET } from '@/dev/data-set';
import { createStandInPush } from '@/dev/push/phone-push';
import { startApp } from '@/runtime/start';
import { createDeviceServices } from '@/services/device-services';

const device = createDeviceServices();

startApp({
  ...device,
  dataSet: process.env.EXPO_PUBLIC_DATA_SET ?? SAMPLE_DATA_SET,
  billing: createStandInBilling(device),
  push: createStandInPush(device.api),
});
