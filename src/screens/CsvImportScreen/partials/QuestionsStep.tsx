import {Button} from '@components/atoms/Button';
import {Callout} from '@components/molecules/Callout';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {CsvReadOptions} from '@domain/csvImport/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {CsvDraft} from '../useCsvDraft';
import {type Question, QuestionCard} from './QuestionCard';

interface QuestionsStepProps {
  draft: CsvDraft;
  onSubmit(answers: CsvReadOptions): void;
}

/** Only the currency has an initial answer. A guessed date order would be accepted unread. */
export function QuestionsStep({draft, onSubmit}: QuestionsStepProps) {
  const {t} = useTranslation();
  const {homeCurrency} = useFormatter();
  const questions: Question[] = draft.ambiguities.filter(
    ambiguity => ambiguity.option !== 'columnMapping',
  );
  const [answers, setAnswers] = useState<CsvReadOptions>(
    questions.some(({option}) => option === 'currency') ? {currency: homeCurrency} : {},
  );
  return (
    <StackScreenLayout
      title={t('csv.questions.title', {count: questions.length})}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={questions.some(({option}) => answers[option] === undefined)}
          onPress={() => onSubmit(answers)}
        />
      }>
      <Callout message={t('csv.questions.message', {fileName: draft.file.name})} />
      {questions.map(question => (
        <QuestionCard
          key={question.option}
          question={question}
          answer={answers[question.option]}
          onAnswer={answer => setAnswers({...answers, [question.option]: answer})}
        />
      ))}
    </StackScreenLayout>
  );
}
