import { summarizeRoute, type Route } from '@bora/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';
import { useRouteAlert } from '@/hooks/alerts/useRouteAlert';
import { findPinnedRoute, useRoutesStore } from '@/stores/routesStore';
import { DepartureLabel } from './DepartureLabel';
import { LegChips } from './LegChips';
import { OptionCard } from './OptionCard';
import {
  DETAIL_SEPARATOR,
  formatRouteDetails,
  formatRouteWarnings,
  formatSpokenLegs,
  joinDetails,
} from './routeLabels';

interface RouteCardProps {
  route: Route;
  isLive: boolean;
  isSelected: boolean;
  /** The route has become the best one, but keeps its position in the list. */
  hasBecomeBest: boolean;
  onPress: () => void;
}

export function RouteCard({ route, isLive, isSelected, hasBecomeBest, onPress }: RouteCardProps) {
  const { t } = useTranslation();
  const summary = summarizeRoute(route);
  const alert = useRouteAlert(useRoutesStore(({ routes }) => findPinnedRoute(routes, route)?.id));
  const details = joinDetails([
    alert && t('trip.route.alertSet'),
    hasBecomeBest && t('trip.route.nowBest'),
    formatRouteDetails(t, summary),
  ]);
  const warnings = formatRouteWarnings(t, summary);

  return (
    <OptionCard
      startMs={summary.leaveAtMs}
      endMs={route.endMs}
      spokenDetails={joinDetails([formatSpokenLegs(t, route), details, warnings]).replaceAll(
        DETAIL_SEPARATOR,
        '. ',
      )}
      hint={t(isSelected ? 'trip.route.openHint' : 'trip.route.selectHint')}
      isSelected={isSelected}
      onPress={onPress}
    >
      <LegChips legs={route.legs} />
      <View style={styles.footer}>
        <View style={styles.texts}>
          <AppText variant="label" color="secondaryText">
            <DepartureLabel summary={summary} isLive={isLive} size="small" />
            {DETAIL_SEPARATOR + details}
          </AppText>
          {warnings !== '' && (
            <AppText variant="labelStrong" color="warning">
              {warnings}
            </AppText>
          )}
        </View>
        <Icon
          name="chevron-forward-circle"
          color="accent"
          size={19}
          style={!isSelected && styles.hidden}
        />
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  texts: { flex: 1 },
  hidden: { opacity: 0 },
});
