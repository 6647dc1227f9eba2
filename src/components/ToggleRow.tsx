import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { layout } from './layout';
import { CORNER, SPACE } from './theme';
import { createThemedStyles } from './themeContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ToggleRowProps {
  label: string;
  description: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its target is larger than the track. */
export function ToggleRow({
  label,
  description,
  isOn,
  isDisabled,
  onChange,
}: ToggleRowProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Card>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        accessibilityHint={description}
        isDisabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={layout.row}
      >
        <View style={layout.fill}>
          <Typography variant="strong">{label}</Typography>
          <Typography variant="small">{description}</Typography>
        </View>
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </Touchable>
    </Card>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  track: {
    width: 50,
    padding: SPACE.tiny,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.secondaryText,
    backgroundColor: palette.fill,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.brand, backgroundColor: palette.brand },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: CORNER.round,
    backgroundColor: palette.secondaryText,
  },
  thumbOn: { backgroundColor: palette.onBrand },
  disabled: { opacity: 0.4 },
}));
