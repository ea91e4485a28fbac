export { AtelierScreen as default } from '../../../src/features/atelier/screens/AtelierScreen';
