import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { countCharacters, formatInteger } from '@/core/text';
import { AlertText } from './AlertText';
import { Input, type InputProps } from './Input';
import { Section } from './Section';
import { Typography } from './Typography';

export interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  /** The input is controlled: iOS resets an uncontrolled one to `defaultValue` on a theme change. */
  value: string;
  /** Shows a counter. Text past the limit is kept, because `maxLength` would cut a paste. */
  characterLimit?: number;
  hint?: string;
  errorMessage?: string;
  sectionStyle?: StyleProp<ViewStyle>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCharacters(text);
  return (
    <Typography variant="small" color={characterCount > limit ? 'red' : 'secondaryText'}>
      {`${formatInteger(characterCount)} / ${formatInteger(limit)}`}
    </Typography>
  );
}

export function TextField({
  characterLimit,
  hint,
  errorMessage,
  sectionStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );
  return (
    <Section label={inputProps.label} accessory={counter} style={sectionStyle}>
      <Input {...inputProps} isInvalid={errorMessage !== undefined} />
      {errorMessage !== undefined && <AlertText message={errorMessage} />}
      {hint !== undefined && <Typography variant="small">{hint}</Typography>}
    </Section>
  );
}
