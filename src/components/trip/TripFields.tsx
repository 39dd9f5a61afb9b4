import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useTripPlace } from '@/hooks/trip/useTripPlace';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { resetTrip, swapTripEndpoints, useTripStore } from '@/stores/tripStore';

const FIELD_ICONS = {
  from: { name: 'navigate', color: 'accent' },
  to: { name: 'location', color: 'error' },
} as const;

/** Each field opens a search screen, so the keyboard never covers the sheet. */
export function TripFields() {
  const { t } = useTranslation();
  const hasDestination = useTripStore((trip) => trip.to !== null);

  function handleSwap() {
    playSelectionHaptic();
    swapTripEndpoints();
  }

  return (
    <Card style={styles.row}>
      <View style={styles.fill}>
        <View style={styles.row}>
          <PlaceField field="from" />
        </View>
        <Divider startInset={spacing.lg} />
        <View style={styles.row}>
          <PlaceField field="to" />
          {hasDestination && (
            <Touchable
              aria-label={t('trip.fields.clear')}
              onPress={resetTrip}
              style={styles.clearButton}
            >
              <Icon name="close-circle" color="secondaryText" size={18} />
            </Touchable>
          )}
        </View>
      </View>
      <Touchable aria-label={t('trip.fields.swap')} onPress={handleSwap} style={styles.swapButton}>
        <Icon name="swap-vertical" color="accent" size={22} />
      </Touchable>
    </Card>
  );
}

function PlaceField({ field }: { field: 'from' | 'to' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useTripPlace(field);
  const text = place?.label ?? t(`trip.fields.${field}.placeholder`);

  return (
    <Touchable
      aria-label={`${t(`trip.fields.${field}.label`)}, ${text}`}
      onPress={() => navigation.navigate('TripPlaceSearch', { field })}
      style={styles.field}
    >
      <Icon {...FIELD_ICONS[field]} size={18} />
      <AppText numberOfLines={2} color={place ? 'text' : 'secondaryText'} style={styles.fill}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.xs,
  },
  clearButton: { alignItems: 'flex-end' },
  swapButton: { alignItems: 'center', paddingHorizontal: spacing.md },
});
