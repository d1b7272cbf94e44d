export { default as SpendingScreen } from './spending-screen';
