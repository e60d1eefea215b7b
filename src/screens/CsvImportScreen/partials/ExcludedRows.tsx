import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {ExcludedRow} from '@domain/csvImport/importPlan';
import {groupRows} from '@domain/groupRows';
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faCalculator} from '@fortawesome/free-solid-svg-icons/faCalculator';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleMinus} from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import {faCodeBranch} from '@fortawesome/free-solid-svg-icons/faCodeBranch';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type LineRange, mergeLineRanges} from '../mappers';
import {RowListSheet} from './RowListSheet';

type Reason = ExcludedRow['reason'];

/** In display order. */
const REASON_ICONS = {
  unreadable: faCircleExclamation,
  alreadyImported: faCircleCheck,
  income: faArrowDown,
  transfer: faRightLeft,
  pending: faHourglassHalf,
  cancelled: faBan,
  planned: faCalendarDay,
  adjustment: faScaleBalanced,
  splitParent: faCodeBranch,
  summary: faCalculator,
  zeroAmount: faCircleMinus,
} satisfies Record<Reason, unknown>;
const REASONS = Object.keys(REASON_ICONS) as Reason[];

export function ExcludedRows({rows}: {rows: ExcludedRow[]}) {
  const {t} = useTranslation();
  const {formatInteger} = useFormatter();
  const sheet = useVisibility();
  const [openedReason, setOpenedReason] = useState<Reason>('unreadable');
  const rowsByReason = useMemo(() => groupRows(rows, row => row.reason), [rows]);
  const lineRanges = useMemo(
    () => mergeLineRanges(rowsByReason.get(openedReason) ?? []),
    [rowsByReason, openedReason],
  );
  if (rows.length === 0) {
    return null;
  }

  function openReason(reason: Reason) {
    setOpenedReason(reason);
    sheet.show();
  }

  function renderRange({firstRow, lastLineNumber}: LineRange) {
    const {lineNumber} = firstRow;
    return (
      <ListRow
        key={lineNumber}
        leading={<IconTile icon={REASON_ICONS[firstRow.reason]} />}
        title={
          lineNumber === lastLineNumber
            ? t('csv.excluded.line', {lineNumber})
            : t('csv.excluded.lines', {lineNumber, lastLineNumber})
        }
        subtitle={
          firstRow.reason === 'unreadable'
            ? t(`csv.rowErrors.${firstRow.errorCode}`, {value: firstRow.value})
            : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('csv.excluded.title')} />
      <RowGroup>
        {REASONS.filter(reason => rowsByReason.has(reason)).map(reason => (
          <FormRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`csv.reasons.${reason}.title`)}
            value={formatInteger(rowsByReason.get(reason)?.length ?? 0)}
            onPress={() => openReason(reason)}
          />
        ))}
      </RowGroup>
      <RowListSheet
        title={t(`csv.reasons.${openedReason}.title`)}
        subtitle={t(`csv.reasons.${openedReason}.message`)}
        isVisible={sheet.isVisible}
        items={lineRanges}
        renderRow={renderRange}
        onClose={sheet.hide}
      />
    </>
  );
}
