import { useTranslation } from 'react-i18next';

import type { ProgramSummary } from '../../api/programs';
import type { ProgramPhase } from '../../utils/programs';
import { Badge } from '../Badge';

export const PROGRAM_STATUS_TONES = { draft: 'warning', assigned: 'primary', archived: 'neutral' } as const;

const PHASE_TONES = { upcoming: 'info', active: 'primary', ended: 'neutral' } as const;

export function ProgramStatusBadge({ status }: Pick<ProgramSummary, 'status'>) {
  const { t } = useTranslation();
  return <Badge label={t(`programs.status.${status}`)} tone={PROGRAM_STATUS_TONES[status]} />;
}

export function ProgramPhaseBadge({ phase }: { phase: ProgramPhase }) {
  const { t } = useTranslation();
  return <Badge label={t(`programs.phase.${phase}`)} tone={PHASE_TONES[phase]} />;
}
