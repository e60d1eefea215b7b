import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {ChoiceRow} from '@components/molecules/ChoiceRow';
import {FormRow} from '@components/molecules/FormRow';
import {CurrencySheet} from '@components/organisms/CurrencySheet';
import type {CsvAmbiguity} from '@domain/csvImport/types';
import {buildCalendarDate, isCalendarDate} from '@domain/dates/calendarDate';
import type {CurrencyCode} from '@domain/types';
import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export type Question = Exclude<CsvAmbiguity, {option: 'columnMapping'}>;

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

/** Only the day and the month of an example are displayed. */
const EXAMPLE_YEAR = 2000;

function ChoiceAnswers({question: {option, exampleValue}, answer, onAnswer}: QuestionCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const [firstNumber = 0, secondNumber = 0] = exampleValue.match(/\d+/g)?.map(Number) ?? [];

  function describeDate(day: number, monthNumber: number) {
    const date = buildCalendarDate(EXAMPLE_YEAR, monthNumber, day);
    return isCalendarDate(date) ? formatDate(date, 'dayMonth') : undefined;
  }

  function listChoices() {
    switch (option) {
      case 'dateOrder':
        return [
          {
            value: 'dmy',
            title: t('csv.answers.dayFirst'),
            subtitle: describeDate(firstNumber, secondNumber),
          },
          {
            value: 'mdy',
            title: t('csv.answers.monthFirst'),
            subtitle: describeDate(secondNumber, firstNumber),
          },
        ];
      case 'decimalSeparator':
        return [
          {value: '.', title: t('csv.answers.point'), subtitle: '1,234.50'},
          {value: ',', title: t('csv.answers.comma'), subtitle: '1.234,50'},
        ];
      default:
        return [
          {
            value: 'negative',
            title: t('csv.answers.negative'),
            subtitle: t('csv.answers.negativeHint'),
          },
          {
            value: 'positive',
            title: t('csv.answers.positive'),
            subtitle: t('csv.answers.positiveHint'),
          },
        ];
    }
  }

  return (
    <View role="radiogroup" aria-label={t(`csv.questions.${option}`)}>
      {listChoices().map(({value, title, subtitle}) => (
        <ChoiceRow
          key={value}
          title={title}
          subtitle={subtitle}
          isSelected={value === answer}
          onPress={() => onAnswer(value)}
        />
      ))}
    </View>
  );
}

function CurrencyAnswer({answer, onAnswer}: QuestionCardProps) {
  const {t} = useTranslation();
  const {homeCurrency} = useFormatter();
  const sheet = useVisibility();
  const currency = answer ?? homeCurrency;
  const names: Record<CurrencyCode, string> = t('currencies', {returnObjects: true});
  return (
    <>
      <FormRow
        icon={faCoins}
        label={t('common.currency.title')}
        value={names[currency]}
        onPress={sheet.show}
      />
      <CurrencySheet
        title={t('common.currency.title')}
        isVisible={sheet.isVisible}
        selectedCurrency={currency}
        onSelect={onAnswer}
        onClose={sheet.hide}
      />
    </>
  );
}

export function QuestionCard(props: QuestionCardProps) {
  const {t} = useTranslation();
  const {option, lineNumber, exampleValue} = props.question;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {t(`csv.questions.${option}`)}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('csv.questions.example', {lineNumber, exampleValue})}
      </AppText>
      {option === 'currency' ? <CurrencyAnswer {...props} /> : <ChoiceAnswers {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 2, paddingBottom: 4}});
