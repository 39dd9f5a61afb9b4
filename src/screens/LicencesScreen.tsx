import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { DetailHeader } from '@/components/common/DetailHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Page, PageScrollView } from '@/components/common/Page';

const DATA_SOURCES = [
  { key: 'operator', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' },
  { key: 'streets', licenceUrl: 'https://www.openstreetmap.org/copyright' },
  { key: 'map', licenceUrl: 'https://www.mapbox.com/about/maps/' },
] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <DetailHeader title={t('settings.licences.title')} />
      <PageScrollView>
        <EmptyState
          icon="lock-closed-outline"
          title={t('settings.licences.privacy.title')}
          message={t('settings.licences.privacy.message')}
        />
        {DATA_SOURCES.map(({ key, licenceUrl }) => (
          <GroupedList
            key={key}
            title={t(`settings.licences.${key}.title`)}
            footnote={t(`settings.licences.${key}.note`)}
          >
            <ListRow
              role="link"
              title={t(`settings.licences.${key}.credit`)}
              subtitle={t(`settings.licences.${key}.licence`)}
              trailing={<Icon name="open-outline" color="accent" />}
              onPress={() => void Linking.openURL(licenceUrl)}
            />
          </GroupedList>
        ))}
      </PageScrollView>
    </Page>
  );
}
