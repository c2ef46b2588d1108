import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { logoColors } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

/** A spirit level's vial with its bubble centred. */
export function Logo({ size = 52 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      <Rect
        x={0.5}
        y={0.5}
        width={51}
        height={51}
        rx={13}
        fill={logoColors.background}
        stroke={colors.borderStrong}
      />
      <Rect
        x={7}
        y={18.5}
        width={38}
        height={15}
        rx={7.5}
        fill="none"
        stroke={logoColors.vial}
        strokeWidth={2.2}
      />
      <Path d="M19 18.5v15M33 18.5v15" stroke={logoColors.vial} strokeWidth={1.6} />
      <Circle cx={26} cy={26} r={4.4} fill={logoColors.bubble} />
    </Svg>
  );
}
