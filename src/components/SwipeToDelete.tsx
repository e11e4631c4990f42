import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { layout, radius, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  onDelete(): void;
  isDisabled?: boolean;
  /** Needs an opaque background, and its own way to delete for those who cannot swipe. */
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, isDisabled = false, children }: SwipeToDeleteProps) {
  return (
    <Swipeable
      enabled={!isDisabled}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          <Touchable
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
            style={[layout.center, styles.deleteButton]}
          >
            <Icon name="trash-can-outline" size={24} color="danger" />
          </Touchable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingLeft: spacing.sm },
  deleteButton: { width: 72, borderRadius: radius.card, backgroundColor: tones.danger.background },
});
