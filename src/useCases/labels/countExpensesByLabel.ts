import type {LabelField} from '@db/queries/maintenanceQueries';
import type {Services} from '@services/Services';

export function countExpensesByLabel({repository}: Services, labelField: LabelField) {
  return repository.maintenance.countExpensesByLabel(labelField);
}
