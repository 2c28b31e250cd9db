export { PaywallScreen as default } from '../src/premium/PaywallScreen';
