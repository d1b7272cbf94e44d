export { default as StatsScreen } from './stats-screen';
