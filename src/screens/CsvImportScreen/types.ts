import type {ImportChoices, ImportPlan} from '@domain/csvImport/importPlan';

/** The props of a part of the preview that shows `plan` and edits `choices`. */
export interface PlanProps<Plan extends ImportPlan> {
  plan: Plan;
  choices: ImportChoices;
  onChange(changes: Partial<ImportChoices>): void;
}
