import { fireEvent, screen } from '@testing-library/react-native';

import { flushData } from '@/stores/data';
import { savePin } from '@/stores/lockSecrets';

import { typeInto, wait } from './app';

export const PIN = '2468';
export const RECOVERY_CODE = 'AB01-CD23-EF45';

/** Stores a PIN lock. Call it between `seed` and `launchApp`. */
export async function seedLock() {
  savePin(PIN, RECOVERY_CODE, false);
  await flushData();
}

export async function enterPin(pin = PIN) {
  await typeInto('pin-input', pin);
  fireEvent(screen.getByTestId('pin-input'), 'submitEditing');
  await wait();
}
