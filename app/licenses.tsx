export { LicensesScreen as default } from '../src/settings/LicensesScreen';
