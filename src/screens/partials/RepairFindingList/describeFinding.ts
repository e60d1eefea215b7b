import type {RepairFinding} from '@domain/repair/repairFindings';
import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import type {TFunction} from 'i18next';

/** Returns the icon, the palette color and the user-facing text of `finding`. */
export function describeFinding(finding: RepairFinding, t: TFunction) {
  switch (finding.kind) {
    case 'duplicateSource':
      return {
        icon: faClone,
        color: 'blue',
        title: t('repair.duplicateSource.title', {name: finding.name, total: finding.sourceCount}),
        message: t('repair.duplicateSource.message'),
      };
    case 'orphanLink':
      return {
        icon: faLinkSlash,
        color: 'purple',
        title: t(`repair.orphanLink.${finding.linkField}`),
        message: t('repair.orphanLink.message', {count: finding.expenseCount}),
      };
    case 'missingRate':
      return {
        icon: faRightLeft,
        color: 'amber',
        title: t('repair.missingRate.title', {currency: finding.currency}),
        message: t('repair.missingRate.message', {count: finding.expenseCount}),
      };
    case 'pendingChange':
      return {
        icon: faBoxArchive,
        color: 'indigo',
        title: t('repair.pendingChange.title'),
        message: t('repair.pendingChange.message', {count: finding.changeCount}),
      };
  }
}
