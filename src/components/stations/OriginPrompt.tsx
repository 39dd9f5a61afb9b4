import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { PillButton } from '@/components/common/PillButton';
import { spacing } from '@/constants/theme';
import { useLocationRequest } from '@/hooks/origin/useLocationRequest';
import { selectLocationProblem, useLocationStore } from '@/stores/locationStore';

interface OriginPromptProps {
  title: string;
  message: string;
}

export function MissingOriginPrompt() {
  const { t } = useTranslation();
  const problem = useLocationStore(selectLocationProblem);
  const message = problem
    ? t('stations.origin.promptProblem', { problem: t(`common.location.${problem}.title`) })
    : t('stations.origin.promptMessage');
  return <OriginPrompt title={t('stations.origin.promptTitle')} message={message} />;
}

export function FarOriginPrompt() {
  const { t } = useTranslation();
  return (
    <OriginPrompt title={t('stations.origin.farTitle')} message={t('stations.origin.farMessage')} />
  );
}

function OriginPrompt({ title, message }: OriginPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestLocation = useLocationRequest();
  const canRequestLocation = useLocationStore((location) => location.status === 'undetermined');

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon="location" size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      {canRequestLocation && (
        <PillButton
          icon="navigate"
          label={t('stations.origin.useLocation')}
          onPress={() => void requestLocation()}
        />
      )}
      <PillButton
        variant={canRequestLocation ? 'plain' : 'secondary'}
        label={t('stations.origin.enterAddress')}
        onPress={() => navigation.navigate('AddressSearch')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
