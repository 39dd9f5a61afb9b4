import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationProblemBanner } from '@/components/places/LocationProblemBanner';
import { corners, shadows, spacing } from '@/constants/theme';
import { useLocationStore } from '@/stores/locationStore';
import { MapChip } from './MapChip';

/** Answers a press on the locate button when there is no position to show. */
export function MissingLocationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocating = useLocationStore((location) => location.status === 'locating');
  if (isLocating) return <MapChip icon="locate" label={t('map.locating')} />;

  return (
    <View style={styles.notice}>
      <View style={styles.banner}>
        <LocationProblemBanner />
      </View>
      <MapChip
        icon="search"
        label={t('map.useAddress')}
        onPress={() => navigation.navigate('AddressSearch')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, pointerEvents: 'box-none' },
  banner: { ...corners.card, ...shadows.floating },
});
