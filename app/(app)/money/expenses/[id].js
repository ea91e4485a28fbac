export { ExpenseScreen as default } from '../../../../src/features/money/screens/ExpenseScreen';
