import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { useExpense } from '../api';
import { ExpenseForm } from '../components/ExpenseForm';

export function ExpenseScreen() {
  const { t } = useTranslation('money');
  const query = useExpense(useLocalSearchParams().id);
  return (
    <EditorScreen query={query} overline={t('title')} title={t('expense.title')}>
      {(expense) => <ExpenseForm expense={expense} query={query} />}
    </EditorScreen>
  );
}
