export { HourlyRateScreen as default } from '../../../src/features/products/screens/HourlyRateScreen';
