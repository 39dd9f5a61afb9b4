import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '@/components/common/DetailHeader';
import { Page, PageScrollView } from '@/components/common/Page';
import { SearchField } from '@/components/common/SearchField';
import { spacing } from '@/constants/theme';
import type { Place } from '@/services/places/place';
import { PlaceSuggestions } from './PlaceSuggestions';

interface PlaceSearchPageProps {
  title: string;
  fieldLabel: string;
  includesStations?: boolean;
  onSelect: (place: Place) => void;
  /** Shortcuts, shown while the field is empty. */
  children: ReactNode;
}

/** A screen with its search field at the top, so that the keyboard covers no suggestion. */
export function PlaceSearchPage(props: PlaceSearchPageProps) {
  const { title, fieldLabel, includesStations, onSelect, children } = props;
  const [query, setQuery] = useState('');

  return (
    <Page>
      <DetailHeader title={title} />
      <View style={styles.field}>
        <SearchField autoFocus label={fieldLabel} value={query} onChangeText={setQuery} />
      </View>
      <PageScrollView>
        <PlaceSuggestions query={query} includesStations={includesStations} onSelect={onSelect} />
        {query.trim() === '' && children}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
