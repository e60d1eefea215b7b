import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {MoodFace} from '@components/atoms/MoodFace';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {DEFAULT_CONNECTION_PERIOD} from '@domain/insights/periods';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleNodes} from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import {useToday} from '@hooks/useDeviceState';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import {useNavigation} from '@react-navigation/native';
import {useLoadConnectionsQuery} from '@store/endpoints/insightEndpoints';
import {useTranslation} from 'react-i18next';

const IMAGE_SIZE = 40;

export function ConnectionsLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatHeadline} = useMoodComparisonText();
  const {data} = useLoadConnectionsQuery({period: DEFAULT_CONNECTION_PERIOD, today: useToday()});
  const comparison = data?.comparison;
  return (
    <RowGroup>
      <ListRow
        title={comparison ? formatHeadline(comparison) : t('insights.connections.invitation')}
        subtitle={t('insights.connections.open')}
        leading={
          comparison ? (
            <MoodFace mood={comparison.subject.mood} size={IMAGE_SIZE} />
          ) : (
            <IconTile icon={faCircleNodes} size={IMAGE_SIZE} />
          )
        }
        trailing={<Icon icon={faChevronRight} size={12} color="textSecondary" />}
        onPress={() => navigation.navigate('Connections')}
      />
    </RowGroup>
  );
}
