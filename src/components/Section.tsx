import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { Typography } from './Typography';

interface SectionProps {
  label: string;
  /** Shown at the far end of the label's line. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ label, accessory, style, children }: SectionProps): ReactElement {
  return (
    <View style={[layout.tightStack, style]}>
      <View style={layout.splitRow}>
        <Typography variant="section" style={layout.shrink}>
          {label}
        </Typography>
        {accessory}
      </View>
      {children}
    </View>
  );
}
