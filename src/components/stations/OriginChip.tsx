import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useOrigin } from '@/hooks/origin/useOrigin';
import { useIsLocating } from '@/hooks/stations/useIsLocating';
import { useStyleSheet } from '@/hooks/useStyleSheet';

/** Names where walks start, and opens the screen that changes it. */
export function OriginChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyleSheet(buildStyles);
  const origin = useOrigin();
  const isDevice = useIsLocating() || origin?.mode === 'gps';
  const label = isDevice
    ? t('stations.origin.device')
    : (origin?.label ?? t('stations.origin.unset'));

  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={t('stations.origin.change', { label })}
        onPress={() => navigation.navigate('AddressSearch')}
        style={styles.shrinkable}
      >
        <View style={styles.chip}>
          <Icon name={isDevice ? 'navigate' : 'location'} size={14} color="accent" />
          <AppText variant="labelStrong" color="accent" numberOfLines={1} style={styles.shrinkable}>
            {label}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // A long address is truncated beside the title; the chip wraps only when less than this is left.
    slot: { flexBasis: 110, flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
    shrinkable: { flexShrink: 1 },
    chip: {
      ...corners.pill,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      backgroundColor: colors.accentTint,
    },
  });
