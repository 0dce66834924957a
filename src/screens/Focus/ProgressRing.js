import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

const MAX_SIZE = 280;
const STROKE_WIDTH = 14;

/** A ring around children and caption that fills clockwise as progress goes from 0 to 1. */
export function ProgressRing({ progress, color = 'accentGraphic', caption, children }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width * 0.78, height * 0.42);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
      <Text color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', padding: STROKE_WIDTH + 8 },
});
