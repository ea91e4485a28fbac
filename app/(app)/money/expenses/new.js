export { NewExpenseScreen as default } from '../../../../src/features/money/screens/NewExpenseScreen';
