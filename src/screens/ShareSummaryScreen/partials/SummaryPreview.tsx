import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Callout} from '@components/molecules/Callout';
import {FormRow} from '@components/molecules/FormRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {SummaryStats} from '@components/molecules/SummaryStats';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import {buildOptionFilter, type ShareOption} from '@domain/household/shareOptions';
import {sumLines} from '@domain/household/summary';
import {capitalizeText} from '@domain/text';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useHouseholdNames} from '@hooks/useHouseholdNames';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import type {OwnSummary} from '@useCases/household/loadOwnSummary';
import {useTranslation} from 'react-i18next';

import {SummaryLineRow} from '../../partials/SummaryLineRow';

export function SummaryPreview({summary, includedOptions, fileName, fileText}: OwnSummary) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {formatMonth} = useFormatter();
  const {getLineName} = useHouseholdNames();
  const fileSheet = useVisibility();
  const {month, currency, lines} = summary;

  function openExpenses(option: ShareOption) {
    navigation.navigate('ExpenseList', {
      title: getLineName(option.line),
      filter: buildOptionFilter(option, month),
    });
  }

  return (
    <>
      <SummaryCard label={t('household.share.total')}>
        <AmountText variant="amount" color="onBrand" amount={sumLines(lines)} currency={currency} />
        <UnconvertedNote count={summary.unconvertedCount} color="onBrandMuted" />
        <SummaryStats
          stats={[
            {label: t('household.share.from'), value: summary.senderName},
            {label: t('household.share.month'), value: capitalizeText(formatMonth(month))},
            {label: t('common.currency.title'), value: currency},
          ]}
        />
      </SummaryCard>
      <Callout icon={faLock} message={t('household.privacy')} />
      <SectionHeader
        title={t('household.share.contents')}
        action={{
          label: t('household.share.change'),
          onPress: () => navigation.navigate('HouseholdSelection', {month}),
        }}
      />
      {lines.length === 0 && <Callout tone="neutral" message={t('household.noLines')} />}
      <RowGroup>
        {includedOptions.map(option => (
          <SummaryLineRow
            key={option.id}
            line={option.line}
            currency={currency}
            onPress={() => openExpenses(option)}
          />
        ))}
        <FormRow
          icon={faFileLines}
          label={t('household.share.viewFile')}
          onPress={fileSheet.show}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('household.share.otherContents')}
      </AppText>
      <Sheet
        isVisible={fileSheet.isVisible}
        onClose={fileSheet.hide}
        title={t('household.share.contents')}
        subtitle={fileName}>
        <SheetBody>
          <Card style={{backgroundColor: colors.surfaceMuted}}>
            <AppText variant="caption">{fileText}</AppText>
          </Card>
        </SheetBody>
      </Sheet>
    </>
  );
}
