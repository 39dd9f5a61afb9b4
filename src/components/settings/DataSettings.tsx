import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/common/GroupedList';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useStreetsStore } from '@/stores/streetsStore';

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStreets = useStreetsStore((state) => state.streets !== null);

  return (
    <GroupedList title={t('settings.data.title')} footnote={t('settings.data.credit')}>
      {hasStreets && (
        <ListRow
          leading={<IconTile icon="map" color="orange" />}
          title={t('settings.data.streets')}
          value={t('settings.data.streetsReady')}
        />
      )}
      <ListRow
        leading={<IconTile icon="document-text" color="grey" />}
        title={t('settings.licences.title')}
        hasChevron
        onPress={() => navigation.navigate('Licences')}
      />
      <ListRow
        leading={<IconTile icon="trash" color="red" />}
        title={t('settings.deleteData.row')}
        titleColor="error"
        onPress={() => navigation.navigate('DeleteData')}
      />
    </GroupedList>
  );
}
