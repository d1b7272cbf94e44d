// The one lazy module. What two lazy chunks share would load with the first screen, so there is only this one.
export * from './account/screens';
export * from './add/screens';
export * from './armies/screens';
export * from './collection/screens';
export * from './help/screens';
export * from './insurance/screens';
export * from './inventory/screens';
export * from './paints/screens';
export * from './photos/screens';
export * from './plans/screens';
export * from './settings/screens';
export * from './shell/screens';
export * from './social/screens';
export * from './spending/screens';
export * from './stats/screens';
export * from './transfer/screens';
export * from './workbench/screens';
