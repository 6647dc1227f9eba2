import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Typography, type TypographyProps } from './Typography';

interface AlertTextProps extends Pick<TypographyProps, 'variant' | 'color' | 'style'> {
  message: string;
}

/** Text that screen readers announce when it appears or changes. */
export function AlertText({ message, ...props }: AlertTextProps): ReactElement {
  // Browsers announce the alert role. Phones need this call, which does nothing in a browser.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Typography role="alert" variant="smallStrong" color="red" {...props}>
      {message}
    </Typography>
  );
}
