import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  corners,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
  type Theme,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppTheme();
  const styles = useStyleSheet(buildStyles);

  return (
    <View style={styles.field}>
      <Icon name="search" color="secondaryText" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="secondaryText" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      ...corners.inset,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.md,
      backgroundColor: colors.control,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.sm,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    clearButton: { alignItems: 'center' },
  });
