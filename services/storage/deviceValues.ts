import { type Device, deviceSchema } from '@/domain/entities/device';
import { newId } from '@/services/ids';

import { keyValue } from './keyValue';
import { readValue } from './values';

export const deviceKey = (name: keyof Device): string => `device/${name}`;

export const SET_ASIDE_PREFIX = 'set-aside/';

/** A damaged value is moved to a key of its own, so that its default can be used and saved. */
export async function readDevice(
  storedKeys: readonly string[],
): Promise<{ device: Device; setAside: string[] }> {
  const setAside = storedKeys.filter((key) => key.startsWith(SET_ASIDE_PREFIX));
  const values: Partial<Record<keyof Device, unknown>> = {};
  const names = deviceSchema.keyof().options.filter((name) => storedKeys.includes(deviceKey(name)));
  await Promise.all(
    names.map(async (name) => {
      const key = deviceKey(name);
      values[name] = (await readValue<unknown>(key, deviceSchema.shape[name])) ?? undefined;
      if (values[name]) return;
      const copy = `${SET_ASIDE_PREFIX}${key}/${newId()}`;
      await keyValue.set(copy, (await keyValue.get(key)) ?? '');
      await keyValue.remove([key]);
      setAside.push(copy);
    }),
  );
  return { device: deviceSchema.parse(values), setAside };
}
