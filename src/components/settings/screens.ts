export { default as AboutScreen } from './about-screen';
export { default as SettingsScreen } from './settings-screen';
