import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {ErrorText} from '@components/molecules/ErrorText';
import {TextField} from '@components/molecules/TextField';
import {useToast} from '@components/organisms/Toast';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import {normalizeText} from '@domain/text';
import {useSubmit} from '@hooks/useSubmit';
import type {RootScreenProps} from '@navigation/types';
import {useDeleteAllDataMutation} from '@store/endpoints/settingsEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DeletionScopeCard} from './partials/DeletionScopeCard';

export function DeleteDataScreen({navigation}: RootScreenProps<'DeleteData'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [deleteAllData] = useDeleteAllDataMutation();
  const [typedWord, setTypedWord] = useState('');
  const expectedWord = t('settings.deleteData.confirmationWord');

  const {submit, isSubmitting, error} = useSubmit(async () => {
    await deleteAllData().unwrap();
    showToast({message: t('settings.deleteData.deleted')});
  });

  return (
    <StackScreenLayout
      title={t('settings.deleteData.title')}
      footer={
        <>
          <ErrorText message={error && t('settings.deleteData.error')} />
          <Button
            variant="destructive"
            label={error ? t('common.retry') : t('settings.deleteData.submit')}
            isBusy={isSubmitting}
            isDisabled={normalizeText(typedWord) !== normalizeText(expectedWord)}
            onPress={submit}
          />
        </>
      }>
      <DeletionScopeCard />
      <Callout
        tone="notice"
        message={t('settings.deleteData.backupHint')}
        action={{
          label: t('settings.deleteData.backUpFirst'),
          onPress: () => navigation.navigate('CreateBackup'),
        }}
      />
      <TextField
        label={t('settings.deleteData.inputLabel', {word: expectedWord})}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </StackScreenLayout>
  );
}
