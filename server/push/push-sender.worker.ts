import { Piscina } from 'piscina';
import { createApnsSender, type ApnsOptions } from './apns';
import { createFcmSender, type FcmOptions } from './fcm';
import type { Delivery, SendResult } from './sender';

export type ServiceOptions = { apns: ApnsOptions } | { fcm: FcmOptions };

const service: ServiceOptions = Piscina.workerData;
const sender = 'apns' in service ? createApnsSender(service.apns) : createFcmSender(service.fcm, Date);

/** An error is given in its delivery's place, so that the others are not sent again. */
export default function sendAll(deliveries: Delivery[]): Promise<(SendResult | Error)[]> {
  return Promise.all(deliveries.map((delivery) => sender.send(delivery).catch((error: Error) => error)));
}
