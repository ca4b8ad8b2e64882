import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process`, whose TZ moves no clock. */
export function inZone<V>(zone: string, look: () => V): V {
  const { env } = runInThisContext('process');
  const home = env.TZ;
  env.TZ = zone;
  try {
    return look();
  } finally {
    env.TZ = home;
  }
}
