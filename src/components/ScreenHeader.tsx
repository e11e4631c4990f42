import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTabScreen } from '../hooks/useBottomInset';
import { layout, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  actions?: ReactNode;
}

/** A large title on a tab; a back button and a centered title on a detail screen. */
export function ScreenHeader({ title, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={layout.rowTight}>
      {!isTabScreen && <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />}
      <View style={layout.fill}>
        {title ? (
          <Text
            role="heading"
            variant={isTabScreen ? 'title' : 'section'}
            align={isTabScreen ? 'left' : 'center'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, !isTabScreen && styles.backButtonWidth]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  backButtonWidth: { minWidth: sizes.touchTarget },
});
