/** Each is both a sign-in provider and an app store. */
export const VENDORS = ['apple', 'google'] as const;
export type Vendor = (typeof VENDORS)[number];

export const PROVIDER_NAMES: Record<Vendor, string> = { apple: 'Apple', google: 'Google' };
export const STORE_NAMES: Record<Vendor, string> = { apple: 'the App Store', google: 'Google Play' };
