export { default as AllArmiesGapScreen } from './all-armies-gap-screen';
export { default as ArmiesScreen } from './armies-screen';
export { default as ArmyScreen } from './army-screen';
