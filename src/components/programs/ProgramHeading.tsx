import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgramSummary } from '../../api/programs';
import { layout, spacing } from '../../theme';
import { formatProgramPeriod } from '../../utils/programs';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ProgramHeadingProps {
  program: Pick<ProgramSummary, 'title' | 'startDate' | 'endDate'>;
  personName: string;
  badge: ReactNode;
  isEditable?: boolean;
}

export function ProgramHeading({ program, personName, badge, isEditable = false }: ProgramHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={[layout.rowTight, layout.shrink]}>
          <Text role="heading" variant="value" style={[layout.shrink, styles.title]}>
            {program.title}
          </Text>
          {isEditable && <Icon name="pencil-outline" size={18} color="textSecondary" />}
        </View>
        {badge}
      </View>
      <Text variant="caption" color="textSecondary">
        {personName} · {formatProgramPeriod(program)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  // The badge wraps under a title that needs the whole width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { fontSize: 22, lineHeight: 28 },
});
