export { default as ClosedAccountsWatch } from './closed-accounts-watch';
export { default as ProvidersWatch } from './providers-watch';
export { signInWith } from './sign-in-with';
