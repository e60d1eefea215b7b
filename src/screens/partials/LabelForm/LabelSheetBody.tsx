import {Button} from '@components/atoms/Button';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {useConfirmation} from '@components/organisms/Dialog';
import {SheetBody, useSheetDiscardGuard} from '@components/organisms/Sheet';
import {useToast} from '@components/organisms/Toast';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useSubmit} from '@hooks/useSubmit';
import {useWriteRunner} from '@hooks/useWriteRunner';
import type {PropsWithChildren} from 'react';
import {FormProvider, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ArchiveField} from './ArchiveField';
import type {EditableLabel} from './labelNames';

interface LabelSheetBodyProps<Values extends EditableLabel> extends PropsWithChildren {
  form: UseFormReturn<Values>;
  /** Undefined for a new label, which cannot be archived or deleted. */
  storedLabel?: EditableLabel;
  saveLabel(values: Values): Promise<unknown>;
  removeLabel(id: string): Promise<unknown>;
  onClose(): void;
}

/** The sheet form of a kind or a pay-with source, with its fields as `children`. */
export function LabelSheetBody<Values extends EditableLabel>({
  form,
  storedLabel,
  saveLabel,
  removeLabel,
  onClose,
  children,
}: LabelSheetBodyProps<Values>) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  useSheetDiscardGuard(form.formState.isDirty);

  const {submit, error} = useSubmit(async (values: Values) => {
    await saveLabel(values);
    showToast({message: t('labels.saved', {name: values.name.trim()})});
    onClose();
  });

  async function requestRemoval({id, name}: EditableLabel) {
    const isConfirmed = await requestConfirmation({
      title: t('labels.deleteTitle', {name}),
      message: t('labels.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await removeLabel(id);
        showToast({message: t('labels.deleted', {name})});
        onClose();
      });
    }
  }

  return (
    <FormProvider {...form}>
      <SheetBody
        footer={
          <SubmitButton
            label={t('common.save')}
            hasError={error !== null}
            onPress={form.handleSubmit(submit)}
          />
        }>
        {children}
        {storedLabel && (
          <>
            <ArchiveField />
            <Button
              isCompact
              variant="textDestructive"
              icon={faTrashCan}
              label={t('common.delete')}
              onPress={() => requestRemoval(storedLabel)}
            />
          </>
        )}
      </SheetBody>
    </FormProvider>
  );
}
