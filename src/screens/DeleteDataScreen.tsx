import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { GroupedList } from '@/components/common/GroupedList';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { useDependencies } from '@/contexts/DependenciesContext';
import { playSuccessHaptic } from '@/services/haptics/hapticsService';
import { deleteLocalData } from '@/stores/localData';

const DELETED_ITEMS = [
  { key: 'alerts', icon: 'notifications-off-outline' },
  { key: 'places', icon: 'star-outline' },
  { key: 'settings', icon: 'finger-print-outline' },
] as const;

export function DeleteDataScreen() {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('settings.deleteData.title')} footer={<ConfirmationButtons />}>
      <AppText color="secondaryText">{t('settings.deleteData.warning')}</AppText>
      <GroupedList footnote={t('settings.deleteData.streetsNote')}>
        {DELETED_ITEMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={icon} tone="error" size={32} />}
            title={t(`settings.deleteData.items.${key}`)}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}

function ConfirmationButtons() {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const { nativeState } = useDependencies();

  function confirmDeletion() {
    deleteLocalData();
    void nativeState?.clearData();
    playSuccessHaptic();
    sheet.close();
  }

  return (
    <>
      <PillButton
        variant="destructive"
        label={t('settings.deleteData.confirm')}
        onPress={confirmDeletion}
      />
      <PillButton
        variant="plain"
        label={t('settings.deleteData.keep')}
        onPress={() => sheet.close()}
      />
    </>
  );
}
