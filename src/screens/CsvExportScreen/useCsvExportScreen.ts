import {useToast} from '@components/organisms/Toast';
import type {DateRange} from '@domain/types';
import {useLongOperation} from '@hooks/useLongOperation';
import type {ExportMethod} from '@services/FileTransfer';
import {useExportCsvMutation} from '@store/endpoints/csvEndpoints';
import {useSumExpensesQuery} from '@store/endpoints/expenseEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export function useCsvExportScreen() {
  const {t} = useTranslation();
  const showToast = useToast();
  const [exportCsv] = useExportCsvMutation();
  const [range, setRange] = useState<Partial<DateRange>>({});
  const totalQuery = useSumExpensesQuery(range);

  const exporting = useLongOperation(async (reportProgress, method: ExportMethod) => {
    const result = await exportCsv({range, method, reportProgress}).unwrap();
    if (result === 'completed') {
      showToast({message: t('csv.export.done')});
    }
  });

  return {range, setRange, totalQuery, exporting};
}
