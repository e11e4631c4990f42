import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '../../api';
import { Field, Icon, IconBubble, Text, Touchable, type FieldStateProps } from '../../components';
import { layout } from '../../theme';
import { styles } from './styles';

const ROLES = [
  { role: 'client', icon: 'account-heart' },
  { role: 'dietitian', icon: 'food-apple' },
] as const;

interface RolePickerProps extends FieldStateProps {
  value: Schema<'Role'> | null;
  onChange(role: Schema<'Role'>): void;
}

export function RolePicker({ value, onChange, ...fieldProps }: RolePickerProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('auth.signUp.roleLabel')} {...fieldProps}>
      <View role="radiogroup" aria-label={t('auth.signUp.roleLabel')} style={layout.stackTight}>
        {ROLES.map(({ role, icon }) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-label={t(`auth.signUp.roles.${role}.title`)}
              accessibilityHint={t(`auth.signUp.roles.${role}.description`)}
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={[layout.row, styles.role, isSelected && styles.selectedRole]}
            >
              <IconBubble name={icon} size={44} tone={isSelected ? 'primary' : undefined} />
              <View style={layout.fill}>
                <Text variant="bodyStrong">{t(`auth.signUp.roles.${role}.title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`auth.signUp.roles.${role}.description`)}
                </Text>
              </View>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
