import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import { styles } from './styles';
import { SupportContactSheet } from './SupportContactSheet';

function FooterLink({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="badge" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSupportOpen, setIsSupportOpen] = useState(false);

  return (
    <View style={styles.links}>
      {(['terms', 'privacy_notice'] as const).map((document) => (
        <FooterLink
          key={document}
          label={t(`auth.welcome.links.${document}`)}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
      <FooterLink label={t('auth.welcome.support')} onPress={() => setIsSupportOpen(true)} />
      {isSupportOpen && <SupportContactSheet onDismiss={() => setIsSupportOpen(false)} />}
    </View>
  );
}
