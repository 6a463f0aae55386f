import * as z from 'zod';
import { receiptSchema, type PushPlatform, type Registration } from '@/core/push/registration';
import type { Api } from '@/services/api';
import type { PushService } from './push';

/** Keeps the id and secret to which the registration belongs. */
export interface Vault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

interface Needs {
  api: Api;
  platform: PushPlatform;
  vault: Vault;
  /** From a source fit for secrets. */
  randomUUID(): string;
}

type Registrar = Pick<PushService, 'register' | 'updatePlaces' | 'unregister' | 'sendTest'>;

const identitySchema = z.tuple([z.uuid(), z.string().min(32)]);

/** The half of a `PushService` that talks to Petrel's server. */
export function createRegistrar({ api, platform, vault, randomUUID }: Needs): Registrar {
  let last: Registration | undefined;

  const addressOf = ([id, secret]: string[]) => ({
    path: `/v1/devices/${id}`,
    headers: { authorization: `Bearer ${secret}` },
  });

  async function keptAddress() {
    const identity = identitySchema.safeParse((await vault.read())?.split(' ')).data;
    return identity && addressOf(identity);
  }

  async function newAddress() {
    const identity = [randomUUID(), randomUUID() + randomUUID()];
    // Kept before it is used, so that no registration is ever left without an owner.
    await vault.write(identity.join(' '));
    return addressOf(identity);
  }

  async function put(registration: Registration) {
    const { path, headers } = (await keptAddress()) ?? (await newAddress());
    last = registration;
    return api.put(path, { headers, body: registration, schema: receiptSchema });
  }

  return {
    register: (deviceToken, places, profile) => put({ ...profile, platform, deviceToken, places }),
    async updatePlaces(places) {
      if (!last) throw new Error('There is no registration to update.');
      return put({ ...last, places });
    },
    async unregister() {
      const address = await keptAddress();
      if (!address) return;
      await api.delete(address.path, { headers: address.headers });
      await vault.clear();
    },
    async sendTest() {
      const address = await keptAddress();
      if (!address) throw new Error('There is no registration to test.');
      await api.post(`${address.path}/test`, { headers: address.headers });
    },
  };
}
