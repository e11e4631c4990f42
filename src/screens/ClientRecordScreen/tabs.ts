import type { ReactElement } from 'react';

import type { ClientRecord } from '../../api/records';

export const RECORD_TABS = ['measurements', 'notes', 'programs', 'appointments'] as const;

export type RecordTab = (typeof RECORD_TABS)[number];

export interface RecordTabProps {
  record: ClientRecord;
  /** The summary and the tab control, which scroll with the tab's list. */
  header: ReactElement;
}
