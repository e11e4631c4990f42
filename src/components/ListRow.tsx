import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { layout, spacing, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconBubble, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. A string is drawn as a secondary value before the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDisabled,
  accessibilityLabel,
}: ListRowProps) {
  const hasValueText = typeof trailing === 'string';
  const content = (
    <>
      {icon ? <IconBubble name={icon} tone={tone} /> : leading}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasValueText ? (
        <Text variant="bodySmall" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {onPress && (hasValueText || !trailing) && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.row, styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[layout.row, styles.row]}>{content}</View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: 10 },
  disabled: { opacity: 0.5 },
  group: { paddingVertical: spacing.xs },
});
