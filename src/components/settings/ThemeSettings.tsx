import { settingsSchema } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

export function ThemeSettings() {
  const { t } = useTranslation();
  const selectedTheme = useSettingsStore((settings) => settings.theme);

  return (
    <GroupedList title={t('settings.theme.title')}>
      <SegmentedControl
        isInCard
        label={t('settings.theme.title')}
        options={settingsSchema.shape.theme.options.map((theme) => ({
          value: theme,
          label: t(`settings.theme.${theme}`),
        }))}
        value={selectedTheme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </GroupedList>
  );
}
