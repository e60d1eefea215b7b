import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {HouseholdMember} from '@domain/household/comparison';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {describeCreationTime} from '../mappers';
import {MemberAvatar} from './MemberAvatar';

interface ReceivedSummariesProps {
  members: readonly HouseholdMember[];
  onPress(member: HouseholdMember): void;
}

export function ReceivedSummaries({members, onPress}: ReceivedSummariesProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <SectionHeader title={t('household.received.title')} />
      <RowGroup>
        {members.map(member => (
          <ListRow
            key={member.senderId}
            title={member.senderName}
            subtitle={describeCreationTime(member, formatter, t)}
            leading={<MemberAvatar member={member} />}
            trailing={<Icon icon={faChevronRight} size={12} color="textSecondary" />}
            onPress={() => onPress(member)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('household.received.separate')}
      </AppText>
    </>
  );
}
