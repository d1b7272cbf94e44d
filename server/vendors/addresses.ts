export interface ProviderAddresses {
  issuers: string[];
  authorize: string;
  token: string;
  keys: string;
}

/** Whom the API trusts. These are an argument and not a setting, so that no environment can redirect them. */
export interface VendorAddresses {
  appleSignIn: ProviderAddresses & { revoke: string };
  googleSignIn: ProviderAddresses;
  appStore: { production: string; sandbox: string; rootFingerprint: string };
  playStore: { token: string; applications: string };
}

export const VENDOR_ADDRESSES: VendorAddresses = {
  appleSignIn: {
    issuers: ['https://appleid.apple.com'],
    authorize: 'https://appleid.apple.com/auth/authorize',
    token: 'https://appleid.apple.com/auth/token',
    keys: 'https://appleid.apple.com/auth/keys',
    revoke: 'https://appleid.apple.com/auth/revoke',
  },
  googleSignIn: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
    token: 'https://oauth2.googleapis.com/token',
    keys: 'https://www.googleapis.com/oauth2/v3/certs',
  },
  appStore: {
    production: 'https://api.storekit.apple.com',
    sandbox: 'https://api.storekit-sandbox.apple.com',
    // The SHA-256 of Apple Root CA - G3, which is valid until 2039.
    rootFingerprint:
      '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  },
  playStore: {
    token: 'https://oauth2.googleapis.com/token',
    applications: 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications',
  },
};
