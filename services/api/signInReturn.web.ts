import { maybeCompleteAuthSession } from 'expo-web-browser';

const PATH = '/auth';

export const returnAddress = (): string => location.origin + PATH;

export const finishSignInPopup = (): boolean =>
  location.pathname === PATH && maybeCompleteAuthSession().type === 'success';
