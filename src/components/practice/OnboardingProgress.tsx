import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius } from '../../theme';
import { Text } from '..';

const STEPS = ['profile', 'hours', 'publish'] as const;

export function OnboardingProgress({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      aria-label={t('profile.onboarding.progress', { step: currentIndex + 1, total: STEPS.length })}
      style={layout.rowTight}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text variant="badge" color={index === currentIndex ? 'primary' : 'textSecondary'} numberOfLines={1}>
            {t(`profile.onboarding.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.full, backgroundColor: colors.raised },
  reachedBar: { backgroundColor: colors.primary },
});
