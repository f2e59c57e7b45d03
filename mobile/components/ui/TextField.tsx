import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useColors, useThemeScheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Row } from './Stacks';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon: IconName;
  accessory?: ReactNode;
}

export function TextField({ label, icon, accessory, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name={icon} color="textMuted" />
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentFill}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {accessory}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
}));
