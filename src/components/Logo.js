import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

export function Logo({ size = 76 }) {
  const { colors } = useTheme();
  return (
    <Svg role="img" aria-label="Voice Do" width={size} height={size} viewBox="0 0 76 76">
      <Rect width={76} height={76} rx={21} fill={colors.accent} />
      <Path
        d="M18 34v8M27 28v20M36 39l8 9l15-20"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
