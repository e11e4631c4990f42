import { ScrollView } from 'react-native';

import { useInvalidateQueries } from '../../api';
import { useRefreshControl, useScreenContentStyle } from '../../components';
import { RecordPrograms } from './RecordPrograms';
import { styles } from './styles';
import type { RecordTabProps } from './tabs';

export function ProgramsTab({ record, header }: RecordTabProps) {
  const invalidate = useInvalidateQueries();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(() => invalidate('records', 'programs'));

  return (
    <ScrollView
      contentContainerStyle={[contentStyle, styles.scrollContent]}
      indicatorStyle="white"
      refreshControl={refreshControl}
    >
      {header}
      <RecordPrograms recordId={record.id} />
    </ScrollView>
  );
}
