import { getWalkingSpeed, walkingPaceSchema, type WalkingPace } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/common/ModalSheet';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { formatDuration } from '@/utils/labels';

const METERS_PER_KILOMETER = 1000;

function selectPace(walkingPace: WalkingPace) {
  playSelectionHaptic();
  updateSettings({ walkingPace });
}

export function WalkingPaceScreen() {
  const { t } = useTranslation();
  const selectedPace = useSettingsStore((settings) => settings.walkingPace);

  return (
    <ModalSheet title={t('settings.pace.title')}>
      <GroupedList footnote={t('settings.pace.note')}>
        {walkingPaceSchema.options.map((pace) => (
          <ListRow
            key={pace}
            title={t(`settings.pace.${pace}`)}
            subtitle={t('settings.pace.perKilometer', {
              duration: formatDuration(t, METERS_PER_KILOMETER / getWalkingSpeed(pace)),
            })}
            isChecked={pace === selectedPace}
            onPress={() => selectPace(pace)}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}
