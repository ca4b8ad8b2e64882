// A browser has no secure storage.
const KEY = 'focus-planner/cloudToken';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const storeToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
