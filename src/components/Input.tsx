import {
  createContext,
  createElement,
  useContext,
  type ComponentType,
  type ReactElement,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { CORNER, MIN_TARGET_SIZE, SPACE } from './theme';
import { createThemedStyles, usePalette } from './themeContext';

/** A sheet supplies its own input component, which keeps the sheet above the keyboard. */
export const InputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

export function Input({
  label,
  isInvalid = false,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useThemedStyles();
  const palette = usePalette();
  const accessibilityProps = { 'aria-label': label, 'aria-invalid': isInvalid };

  return createElement(useContext(InputComponentContext), {
    ...accessibilityProps,
    autoComplete: 'off',
    placeholderTextColor: palette.secondaryText,
    ...inputProps,
    style: [
      styles.input,
      inputProps.multiline && styles.multiline,
      isInvalid && styles.invalid,
      style,
    ],
  });
}

const useThemedStyles = createThemedStyles((palette) => ({
  input: {
    minHeight: MIN_TARGET_SIZE + 2,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: palette.primaryText,
    backgroundColor: palette.card,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.secondaryText,
  },
  multiline: { minHeight: 96, paddingTop: SPACE.medium, textAlignVertical: 'top' },
  invalid: { borderColor: palette.red },
}));
