import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {MoodFace} from '@components/atoms/MoodFace';
import type {DonutSlice} from '@components/organisms/DonutChart';
import {getCategoryColor, MOOD_COLORS} from '@constants/colors';
import {getKindIcon} from '@constants/kindIcons';
import {
  BILL_PAYMENTS_KEY,
  type BreakdownGroup,
  buildGroupFilter,
  type GroupTotal,
} from '@domain/insights/breakdown';
import {sumTotals} from '@domain/money/statistics';
import {type DateRange, MOODS} from '@domain/types';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {useLabels} from '@hooks/useLabels';
import {useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';

const MAX_SLICE_COUNT = 5;
const ICON_SIZE = 26;
/** A kind has no color of its own, so it takes the one at its index in the list of kinds. */
const KIND_COLOR_KEYS = ['green', 'cyan', 'pink', 'orange', 'purple', 'teal', 'amber', 'brown'];

type SliceAppearance = Pick<DonutSlice, 'label' | 'color' | 'icon'>;

/** Returns one slice for each of `groupTotals`, and the same with the smallest ones combined. */
export function useBreakdownSlices(
  group: BreakdownGroup,
  groupTotals: readonly GroupTotal[],
  range: DateRange,
) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const navigation = useNavigation();
  const {getCategory, kinds} = useLabels();

  function buildAppearance(
    label: string,
    icon: IconDefinition,
    colorKey = 'slate',
  ): SliceAppearance {
    const color = getCategoryColor(colorKey, isDark);
    return {label, color, icon: <IconTile icon={icon} tint={color} size={ICON_SIZE} />};
  }

  const appearanceGetters: Record<BreakdownGroup, (key: string | null) => SliceAppearance> = {
    category(key) {
      const category = getCategory(key ?? '');
      return {
        label: category.name,
        color: getCategoryColor(category.color, isDark),
        icon: <CategoryTile category={category} size={ICON_SIZE} />,
      };
    },
    mood(key) {
      const mood = MOODS.find(candidate => candidate === key);
      return mood
        ? {
            label: t(`moods.names.${mood}`),
            color: MOOD_COLORS[mood],
            icon: <MoodFace mood={mood} size={ICON_SIZE} />,
          }
        : buildAppearance(t('moods.noMood'), faMinus);
    },
    kind(key) {
      const index = kinds.findIndex(({id}) => id === key);
      const kind = kinds[index];
      return kind
        ? buildAppearance(
            kind.name,
            getKindIcon(kind.id),
            KIND_COLOR_KEYS[index % KIND_COLOR_KEYS.length],
          )
        : buildAppearance(t('insights.breakdown.noKind'), faMinus);
    },
  };

  function getAppearance(key: string | null): SliceAppearance {
    return key === BILL_PAYMENTS_KEY
      ? buildAppearance(t('navigation.tabs.Bills'), faFileInvoice, 'indigo')
      : appearanceGetters[group](key);
  }

  function buildSlice(members: readonly GroupTotal[], appearance: SliceAppearance): DonutSlice {
    const keys = members.map(({key}) => key);
    const filter = {...range, ...buildGroupFilter(group, keys)};
    return {
      ...appearance,
      id: JSON.stringify(keys),
      total: sumTotals(members),
      onPress: () => navigation.navigate('ExpenseList', {title: appearance.label, filter}),
    };
  }

  const allSlices = groupTotals.map(member => buildSlice([member], getAppearance(member.key)));
  if (allSlices.length <= MAX_SLICE_COUNT) {
    return {allSlices, donutSlices: allSlices};
  }
  const remainder = groupTotals.slice(MAX_SLICE_COUNT - 1);
  const remainderLabel = t('insights.breakdown.more', {total: remainder.length});
  const remainderSlice = buildSlice(remainder, {
    ...buildAppearance(remainderLabel, faEllipsis),
    color: colors.chartMuted,
  });
  return {allSlices, donutSlices: [...allSlices.slice(0, MAX_SLICE_COUNT - 1), remainderSlice]};
}
