export { RegionScreen as default } from '../../../src/features/settings/screens/RegionScreen';
