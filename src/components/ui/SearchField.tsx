/** A search box with a button that clears it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { cardShadow, corners, spacing, targetSize } from '../../theme';
import {
  themedStyles,
  useColors,
  useIsCramped,
  useTypeStyle,
} from '../../theme/useTheme';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, value, onChange, onFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useIsCramped();
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('body');
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={cramped ? t('browse.searchShort') : label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { fontFamily, fontSize }, value !== '' && styles.clearable]}
      />
      <View style={styles.glass}>
        <Icon name="magnify" color="textSecondary" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: 52,
    paddingLeft: targetSize.min,
    paddingVertical: spacing.sm,
    borderRadius: corners.md,
    backgroundColor: colors.surface,
    color: colors.text,
    boxShadow: cardShadow,
  },
  clearable: { paddingRight: targetSize.min },
  glass: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
