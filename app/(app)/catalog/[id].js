export { CatalogItemScreen as default } from '../../../src/features/catalog/screens/CatalogItemScreen';
