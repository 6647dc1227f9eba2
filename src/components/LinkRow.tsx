import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Icon, type GlyphName } from './Icon';
import { layout } from './layout';
import { Typography } from './Typography';

interface LinkRowProps {
  icon: GlyphName;
  title: string;
  subtitle: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function LinkRow({ icon, title, subtitle, onPress, style }: LinkRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={[layout.row, style]}>
      <Icon name={icon} color="brand" />
      <View style={[layout.grow, layout.shrink]}>
        <Typography variant="strong">{title}</Typography>
        <Typography variant="small">{subtitle}</Typography>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}
