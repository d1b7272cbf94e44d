export { default as PlansScreen } from './plans-screen';
