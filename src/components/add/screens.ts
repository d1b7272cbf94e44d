export { default as AddScreen } from './add-screen';
export { default as ScanScreen } from './scan-screen';
