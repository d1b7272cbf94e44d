export { default as WorkbenchScreen } from './workbench-screen';
