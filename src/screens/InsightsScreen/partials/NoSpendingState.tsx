import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

export function NoSpendingState({title, message}: {title: string; message: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={{center: faChartPie, sideIcons: [faLightbulb, faFaceSmile]}}
      title={title}
      message={message}>
      <Button
        icon={faPlus}
        label={t('expenses.add')}
        onPress={() => navigation.navigate('ExpenseForm')}
      />
      <Button
        variant="muted"
        icon={faFileImport}
        label={t('insights.empty.import')}
        onPress={() => navigation.navigate('CsvImport')}
      />
    </EmptyState>
  );
}
