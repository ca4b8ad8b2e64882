import { Platform } from 'react-native';

import { buildSettings } from '@/constants/buildSettings';

export const STORE_LINKS = {
  manage:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  terms: buildSettings().terms,
  privacy: buildSettings().privacy,
};
