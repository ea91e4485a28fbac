import { useState } from 'react';

import { useToday } from '../../../session/store';
import { Screen } from '../../../ui/layout/Screen';
import { ExpenseForm } from '../components/ExpenseForm';

export function NewExpenseScreen() {
  const [expense] = useState({ spentOn: useToday() });
  return (
    <Screen>
      <ExpenseForm expense={expense} />
    </Screen>
  );
}
