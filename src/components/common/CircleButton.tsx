import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { corners, MIN_TOUCH_SIZE, shadows, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { TranslucentPanel } from './TranslucentPanel';

interface CircleButtonProps extends Omit<PressableProps, 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A glass circle. It shrinks when pressed, because Liquid Glass does not render under opacity. */
export function CircleButton({ icon, label, color, ...pressableProps }: CircleButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...pressableProps}
    >
      <TranslucentPanel style={styles.circle}>
        <Icon name={icon} color={color} size={22} />
      </TranslucentPanel>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { ...corners.pill, ...shadows.floating, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  pressed: { transform: [{ scale: 0.92 }] },
  circle: {
    flex: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
