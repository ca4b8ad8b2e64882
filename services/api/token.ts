import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'cloudToken';

export const readToken = (): Promise<string | null> => getItemAsync(KEY);

export const storeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token) : deleteItemAsync(KEY);
