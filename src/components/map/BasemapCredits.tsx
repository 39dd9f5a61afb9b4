import mapboxLogo from '@iconify-icons/logos/mapbox';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { corners, spacing, type Theme } from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import type { Basemap } from '@/services/map/mapDependencies';

/** Without its own fill, the wordmark takes the theme's black or white. */
const LOGO_BODY = mapboxLogo.body.replace(/fill="[^"]*"/g, '');
const LOGO_XML = `<svg viewBox="0 0 ${mapboxLogo.width} ${mapboxLogo.height}">${LOGO_BODY}</svg>`;

const CREDIT_URLS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  improve: 'https://apps.mapbox.com/feedback/',
};

const PROVIDER_CREDITS = {
  mapbox: ['mapbox', 'openStreetMap', 'improve'],
  openStreetMap: ['openStreetMap'],
} as const;

interface BasemapCreditsProps {
  provider: Basemap['provider'];
  bottomInset: number;
}

/** Mapbox's terms require its logo and these three links on every map. */
export function BasemapCredits({ provider, bottomInset }: BasemapCreditsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyleSheet(buildStyles);

  return (
    <View style={[styles.credits, { bottom: bottomInset }]}>
      {provider === 'mapbox' && (
        <View accessible role="img" aria-label={t('map.credits.logo')} style={styles.logo}>
          <SvgXml xml={LOGO_XML} width={76} height={18} fill={colors.text} />
        </View>
      )}
      {PROVIDER_CREDITS[provider].map((credit) => (
        <Touchable
          key={credit}
          role="link"
          aria-label={t(`map.credits.${credit}`)}
          onPress={() => void Linking.openURL(CREDIT_URLS[credit])}
          style={styles.link}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1}
            style={styles.text}
          >
            {t(`map.credits.${credit}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    credits: {
      position: 'absolute',
      left: spacing.md,
      flexDirection: 'row',
      gap: 2,
      pointerEvents: 'box-none',
    },
    logo: { position: 'absolute', left: 2, bottom: spacing.xl, pointerEvents: 'none' },
    link: { justifyContent: 'flex-end', paddingBottom: 6 },
    text: {
      ...corners.pill,
      overflow: 'hidden',
      paddingHorizontal: spacing.xs,
      fontSize: 10,
      lineHeight: 14,
      backgroundColor: colors.glass,
    },
  });
