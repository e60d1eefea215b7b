import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {BillOverview} from '@domain/bills/billOverview';
import {BILL_TYPES, type BillType} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {groupByDueStatus, selectBadge} from '../mappers';
import {BillListItem} from './BillListItem';
import {NoBillsState} from './NoBillsState';

const TYPE_FILTERS = ['all', ...BILL_TYPES] as const;

/** The type filter, and the bills that match it. */
export function BillSections({overviews}: {overviews: readonly BillOverview[]}) {
  const {t} = useTranslation();
  const today = useToday();
  const [typeFilter, setTypeFilter] = useState<BillType | 'all'>('all');
  const matches = overviews.filter(({bill}) => typeFilter === 'all' || bill.type === typeFilter);
  return (
    <>
      <SegmentedControl
        options={TYPE_FILTERS.map(value => ({value, label: t(`bills.filters.${value}`)}))}
        selectedValue={typeFilter}
        onSelect={setTypeFilter}
      />
      {typeFilter !== 'all' && matches.length === 0 && <NoBillsState type={typeFilter} />}
      {groupByDueStatus(matches, today).map(section => (
        <Fragment key={section.status}>
          <SectionHeader title={t(`bills.sections.${section.status}`)} />
          <RowGroup>
            {section.overviews.map(overview => (
              <BillListItem
                key={overview.bill.id}
                bill={overview.bill}
                trendDirection={overview.bill.active ? overview.trend?.direction : undefined}
                badge={selectBadge(overview)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
