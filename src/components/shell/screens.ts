export { default as ActivitySlot } from './activity-slot';
export { default as Background } from './background';
export { default as MoreScreen } from './more-screen';
