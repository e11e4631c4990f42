import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { useLegalDocument } from '../../api/legal';
import { Badge, QueryView, Screen, Skeleton, Text } from '../../components';
import type { ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { formatDate } from '../../utils';
import { styles } from './styles';

function LegalSection({ heading, paragraphs, bullets }: Schema<'LegalDocumentRead'>['sections'][number]) {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading">
        {heading}
      </Text>
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} color="textBody" selectable>
          {paragraph}
        </Text>
      ))}
      {bullets?.map((bullet) => (
        <View key={bullet} style={layout.columns}>
          <View style={styles.bullet} />
          <Text color="textBody" selectable style={layout.fill}>
            {bullet}
          </Text>
        </View>
      ))}
    </View>
  );
}

const SKELETON = [0, 1, 2, 3].map((index) => (
  <View key={index} style={styles.section}>
    <Skeleton width="50%" height={20} />
    <Skeleton height={14} />
    <Skeleton height={14} />
    <Skeleton width="75%" height={14} />
  </View>
));

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { document } = route.params;
  const { t } = useTranslation();
  const query = useLegalDocument(document);

  return (
    <Screen title={t(`auth.legal.${document}`)} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={SKELETON}>
        {({ version, sections }) => (
          <>
            <Badge icon="history" label={t('auth.legal.version', { date: formatDate(version, 'dayMonthYear') })} />
            {sections.map((section) => (
              <LegalSection key={section.heading} {...section} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
