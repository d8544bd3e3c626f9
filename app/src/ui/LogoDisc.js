import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './useTheme.js';

/** The mark of assets/icon.svg: a flag inside a progress ring that is nearly closed. */
export default function LogoDisc({ size = 92 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.brand} />
      <Circle
        cx={50}
        cy={50}
        r={30}
        fill="none"
        stroke={colors.white}
        strokeWidth={5.5}
        opacity={0.35}
      />
      <Path
        d="M50 20a30 30 0 1 1-28.5 20.7M42 65V36"
        fill="none"
        stroke={colors.white}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Path
        d="M42 35l22 8.5L42 52z"
        fill={colors.white}
        stroke={colors.white}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
