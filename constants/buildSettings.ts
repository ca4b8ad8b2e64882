type BuildSettings = Partial<Record<'apiUrl' | 'monthly' | 'yearly' | 'terms' | 'privacy', string>>;

/** Written into the bundle when it is built. Read them only here: metro.config.js keeps this name out of its cache. */
export const buildSettings = (): BuildSettings => ({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  monthly: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT,
  yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT,
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
});
