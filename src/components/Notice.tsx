import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout, radius, spacing, toneTextColors, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** Nothing is drawn without a message. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. The default tone is for a failed request. */
export function Notice({ message, tone = 'danger', icon }: NoticeProps) {
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.line, styles.box, { backgroundColor: tones[tone].surface, borderColor: tones[tone].border }]}>
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')} color={toneTextColors[tone]} />
      <Text variant="bodySmall" color="textBody" role={isError ? 'alert' : undefined} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

export function MedicalDisclaimer() {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Icon name="information-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={layout.fill}>
        {t('common.medicalDisclaimer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  box: { padding: spacing.md, borderRadius: radius.field, borderWidth: 1 },
});
