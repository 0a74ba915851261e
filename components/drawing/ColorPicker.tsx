import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { DRAWING_COLORS } from '@/lib/theme/drawingColors';
import { RADII, SIZES } from '@/lib/theme/metrics';

interface ColorPickerProps {
  label: string;
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ label, color, onChange }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(DRAWING_COLORS).map(([name, value]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={value === color}
          onPress={() => onChange(value)}
          style={styles.option}
        >
          <View style={[styles.ring, value === color && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: RADII.pill },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
}));
