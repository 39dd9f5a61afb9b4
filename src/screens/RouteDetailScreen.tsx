import { summarizeRoute, type RouteSummary } from '@bora/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, DetailHeader } from '@/components/common/DetailHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { Page, PageScrollView } from '@/components/common/Page';
import { PillButton } from '@/components/common/PillButton';
import { DepartureLabel } from '@/components/trip/DepartureLabel';
import { MapSheet } from '@/components/trip/MapSheet';
import { RideTimeNote } from '@/components/trip/RideTimeNote';
import { RouteAction } from '@/components/trip/RouteAction';
import { RouteBanners } from '@/components/trip/RouteBanners';
import { RouteHeader } from '@/components/trip/RouteHeader';
import { RouteTimeline } from '@/components/trip/RouteTimeline';
import { TripMap } from '@/components/trip/TripMap';
import { spacing, type Theme } from '@/constants/theme';
import { useFiredRouteAlert, useRouteAlert } from '@/hooks/alerts/useRouteAlert';
import { useRouteUpdates } from '@/hooks/trip/useRouteUpdates';
import { useTripFeed } from '@/hooks/trip/useTripFeed';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import type { ScreenProps } from '@/navigation/routes';
import { useRoutesStore, type StoredRoute } from '@/stores/routesStore';

/** Taller than the Trip tab's sheet, so that a route with one transfer needs no scrolling. */
const SHEET_HEIGHT_RATIO = 0.72;

export function RouteDetailScreen({ navigation, route: { params } }: ScreenProps<'RouteDetail'>) {
  const { t } = useTranslation();
  const storedRoute = useRoutesStore(({ routes }) =>
    routes.find(({ id }) => id === params.routeId),
  );
  if (storedRoute) return <RouteDetail storedRoute={storedRoute} />;

  return (
    <Page>
      <DetailHeader title={t('trip.detail.title')} />
      <PageScrollView>
        <EmptyState
          icon="trail-sign"
          title={t('trip.detail.missing')}
          message={t('trip.detail.missingHint')}
        >
          <PillButton
            label={t('trip.detail.planTrip')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Trip' })}
          />
        </EmptyState>
      </PageScrollView>
    </Page>
  );
}

/** Once an alert is set for the route's walk, its buffer replaces the default one. */
function useRouteSummary({ id, route }: StoredRoute): RouteSummary {
  const firedAlert = useFiredRouteAlert(id);
  const alert = useRouteAlert(id) ?? firedAlert;
  const summary = summarizeRoute(route);
  if (!alert || summary.accessLeg.seconds === 0) return summary;
  return { ...summary, leadTime: alert, leaveAtMs: Date.parse(alert.leaveAt) };
}

function RouteDetail({ storedRoute }: { storedRoute: StoredRoute }) {
  const { id, route, from, to, isInterrupted } = storedRoute;
  const styles = useStyleSheet(buildStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const summary = useRouteSummary(storedRoute);
  const feed = useTripFeed();
  useRouteUpdates(id, feed);

  return (
    <View style={styles.screen}>
      <MapSheet
        defaultHeightRatio={SHEET_HEIGHT_RATIO}
        bottomInset={footerHeight}
        renderMap={(sheetHeight) => (
          <>
            <TripMap route={route} from={from} to={to} bottomInset={sheetHeight} />
            <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
              <BackButton />
            </View>
          </>
        )}
      >
        <RouteHeader summary={summary} endMs={route.endMs}>
          {!isInterrupted && <DepartureLabel summary={summary} isLive={feed.isLive} size="large" />}
        </RouteHeader>
        <RouteBanners storedRoute={storedRoute} />
        <RouteTimeline route={route} summary={summary} fromLabel={from.label} toLabel={to.label} />
        <RideTimeNote source={summary.rideTimeSource} />
      </MapSheet>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        <RouteAction storedRoute={storedRoute} feed={feed} />
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1 },
    backButton: { position: 'absolute', start: spacing.lg },
    footer: {
      position: 'absolute',
      start: 0,
      end: 0,
      bottom: 0,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: colors.opaqueGlass,
    },
  });
