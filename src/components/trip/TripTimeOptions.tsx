import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TimeField } from '@/components/common/TimeField';
import { Touchable } from '@/components/common/Touchable';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { getNowMs } from '@/services/relay/serverClock';
import { changeTimeMode, TRIP_TIME_MODES, type TripTime } from '@/services/trip/tripTime';
import { updateTrip, useTripStore } from '@/stores/tripStore';

export function TripTimeOptions() {
  const { t } = useTranslation();
  const styles = useStyleSheet(buildStyles);
  const time = useTripStore((trip) => trip.time);

  function selectMode(mode: TripTime['mode']) {
    playSelectionHaptic();
    updateTrip({ time: changeTimeMode(time, mode, getNowMs()) });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('trip.time.label')} style={styles.modes}>
        {TRIP_TIME_MODES.map((mode) => (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`trip.time.${mode}`)}
            aria-checked={mode === time.mode}
            onPress={() => selectMode(mode)}
          >
            <View style={[styles.chip, mode === time.mode && styles.selectedChip]}>
              <AppText variant="labelStrong" color={mode === time.mode ? 'onFill' : 'text'}>
                {t(`trip.time.${mode}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {time.mode !== 'now' && (
        <Card>
          <TimeField
            label={t(`trip.time.fields.${time.mode}`)}
            valueMs={time.timeMs}
            onChange={(timeMs) => updateTrip({ time: { ...time, timeMs } })}
          />
        </Card>
      )}
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    modes: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      marginVertical: -spacing.xs,
    },
    chip: {
      ...corners.pill,
      paddingHorizontal: spacing.md,
      paddingVertical: 7,
      backgroundColor: colors.control,
    },
    selectedChip: { backgroundColor: colors.accentFill },
  });
