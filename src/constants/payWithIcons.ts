import type {PayWithType} from '@domain/types';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBuildingColumns} from '@fortawesome/free-solid-svg-icons/faBuildingColumns';
import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faMoneyBill} from '@fortawesome/free-solid-svg-icons/faMoneyBill';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';

export const PAY_WITH_ICONS: Record<PayWithType, IconDefinition> = {
  cash: faMoneyBill,
  card: faCreditCard,
  bank: faBuildingColumns,
  wallet: faWallet,
  other: faCoins,
};
