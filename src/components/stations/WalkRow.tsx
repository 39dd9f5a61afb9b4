import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import type { RiderWalk } from '@/hooks/stations/useRiderWalk';
import { formatSpokenDuration, formatWalkDuration } from '@/utils/labels';

interface WalkRowProps {
  stationId: string;
  riderWalk: RiderWalk;
}

/** Opens the walk on a map or, when there is no walk, the choice of a starting point. */
export function WalkRow({ stationId, riderWalk }: WalkRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, spokenTitle } = formatTitle(t, riderWalk);
  const hint = formatHint(t, riderWalk);

  function handlePress() {
    if (riderWalk.walk) navigation.navigate('StationWalk', { stationId });
    else navigation.navigate('AddressSearch');
  }

  return (
    <Touchable
      aria-label={[spokenTitle ?? title, hint].filter(Boolean).join(', ')}
      aria-busy={riderWalk.kind === 'pending'}
      onPress={handlePress}
    >
      <Card style={styles.row}>
        <IconCircle icon={riderWalk.walk ? 'walk' : 'location'} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {hint !== null && (
            <AppText variant="label" color="secondaryText">
              {hint}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </Card>
    </Touchable>
  );
}

function formatTitle(t: TFunction, { kind, walk }: RiderWalk) {
  if (kind !== 'current' && kind !== 'staleOrigin') return { title: t(`stations.walk.${kind}`) };
  const titleKey = walk.isApproximate ? 'approximate' : 'toPlatform';
  return {
    title: t(`stations.walk.${titleKey}`, { duration: formatWalkDuration(t, walk) }),
    spokenTitle: t('stations.walk.spoken', { duration: formatSpokenDuration(t, walk.seconds) }),
  };
}

function formatHint(t: TFunction, { kind, walk }: RiderWalk): string | null {
  if (walk === null) return t(`stations.walk.${kind}Hint`);
  if (kind === 'staleOrigin') return t('stations.walk.staleOrigin');
  if (walk.entranceName) return t('stations.walk.entrance', { street: walk.entranceName });
  return walk.isApproximate && kind === 'current' ? t('stations.walk.approximateHint') : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
