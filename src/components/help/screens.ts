export { default as DiagnosticsScreen } from './diagnostics-screen';
export { default as PrivacyScreen } from './privacy-screen';
