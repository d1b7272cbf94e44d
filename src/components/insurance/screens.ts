export { default as InsuranceScreen } from './insurance-screen';
export { default as InsuredUnitScreen } from './insured-unit-screen';
