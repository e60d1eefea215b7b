import {AmountText} from '@components/atoms/AmountText';
import {MoodFace} from '@components/atoms/MoodFace';
import {ListRow} from '@components/molecules/ListRow';
import type {CurrencyCode} from '@domain/types';
import {useTranslation} from 'react-i18next';

/** The expenses that the onboarding illustrations draw. */
export const EXAMPLES = [
  {name: 'cafe', mood: 'happy', amount: '4.60', rotation: '-3deg'},
  {name: 'takeaway', mood: 'stressed', amount: '31.00', rotation: '2.5deg'},
  {name: 'market', mood: 'calm', amount: '42.20', rotation: '-2deg'},
] as const;

interface ExampleRowProps {
  example: (typeof EXAMPLES)[number];
  /** Defaults to the home currency. */
  currency?: CurrencyCode;
}

export function ExampleRow({example: {name, mood, amount}, currency}: ExampleRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t(`onboarding.examples.${name}`)}
      subtitle={t(`moods.names.${mood}`)}
      leading={<MoodFace mood={mood} size={44} />}
      trailing={<AmountText amount={amount} currency={currency} />}
    />
  );
}
