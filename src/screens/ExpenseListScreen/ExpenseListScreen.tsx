import {Callout} from '@components/molecules/Callout';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {RootScreenProps} from '@navigation/types';

import {ExpenseHistory} from '../partials/ExpenseHistory';
import {ExpenseTotalCard} from '../partials/ExpenseTotalCard';

/** The expenses behind a figure, with their total. */
export function ExpenseListScreen({route}: RootScreenProps<'ExpenseList'>) {
  const {title, filter, explanation} = route.params;
  return (
    <StackScreenLayout isScrollable={false} title={title}>
      <ExpenseHistory
        filter={filter}
        header={
          <>
            <ExpenseTotalCard filter={filter} />
            {explanation !== undefined && <Callout message={explanation} />}
          </>
        }
      />
    </StackScreenLayout>
  );
}
