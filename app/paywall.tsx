export { PaywallScreen as default } from '../src/premium/paywall/PaywallScreen';
