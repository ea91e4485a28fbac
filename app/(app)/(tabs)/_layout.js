export { TabsLayout as default } from '../../../src/features/shell/layouts/TabsLayout';
