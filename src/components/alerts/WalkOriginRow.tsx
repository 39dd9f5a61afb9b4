import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useWalkOriginLabel } from '@/hooks/alerts/useWalkOriginLabel';
import { useClockValue } from '@/hooks/useClockValue';
import type { AlertSetupParams } from '@/navigation/routes';
import type { AlertPlan } from '@/services/alerts/alertPlan';
import { isWithinCountdownRange } from '@/utils/relativeTime';

interface WalkOriginRowProps {
  params: AlertSetupParams;
  plan: AlertPlan;
}

export function WalkOriginRow({ params, plan }: WalkOriginRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = useWalkOriginLabel(params.walkOrigin);
  const isDeviceOrigin = label === t('common.myLocation');
  const isFarAhead = useClockValue(
    (nowMs) => plan.kind === 'ready' && !isWithinCountdownRange(plan.leaveAtMs, nowMs),
  );

  return (
    <Card>
      <ListRow
        leading={<Icon name={isDeviceOrigin ? 'navigate' : 'location'} color="accent" />}
        title={t('alerts.setup.walkingFrom')}
        value={label}
        subtitle={isDeviceOrigin && isFarAhead ? t('alerts.setup.checkOrigin') : undefined}
        hasChevron
        onPress={() => navigation.navigate('AlertOrigin', params)}
      />
    </Card>
  );
}
