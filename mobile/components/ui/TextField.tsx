import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { createThemedStyles, useColors, useThemeScheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon: IconName;
  accessory?: ReactNode;
}

/** A placeholder cannot wrap, so at large text it is shown below the field. */
export function TextField({
  label,
  icon,
  accessory,
  placeholder,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useThemeScheme();
  const { isLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Row style={[styles.field, isFocused && styles.focused]}>
        <Icon name={icon} color="textMuted" />
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholder={isLargeText ? undefined : placeholder}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentFill}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...props}
        />
        {accessory}
      </Row>
      {isLargeText && !props.value && (
        <Text variant="secondary" color="textMuted">
          {placeholder}
        </Text>
      )}
    </Column>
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
