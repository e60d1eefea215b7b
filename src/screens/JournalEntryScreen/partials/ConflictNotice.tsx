import {Callout} from '@components/molecules/Callout';
import type {CalendarDate} from '@domain/types';
import {useAcknowledgeJournalConflictMutation} from '@store/endpoints/journalEndpoints';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

/** Explains a merged entry during the visit that first opens it, and clears its conflict state. */
export function ConflictNotice({date, hasConflict}: {date: CalendarDate; hasConflict: boolean}) {
  const {t} = useTranslation();
  const [hadConflictOnOpen] = useState(hasConflict);
  const [acknowledgeConflict] = useAcknowledgeJournalConflictMutation();

  useEffect(() => {
    if (hadConflictOnOpen) {
      acknowledgeConflict(date);
    }
  }, [acknowledgeConflict, date, hadConflictOnOpen]);

  return hadConflictOnOpen ? <Callout tone="notice" message={t('journal.entry.conflict')} /> : null;
}
