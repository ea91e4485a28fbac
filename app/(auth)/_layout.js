export { SignedOutLayout as default } from '../../src/features/shell/layouts/SignedOutLayout';
