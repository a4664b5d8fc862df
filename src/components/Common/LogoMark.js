import Svg, {Path, Rect} from 'react-native-svg';
import useTheme from '~theme/useTheme';

const LogoMark = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.accent} />
      <Path
        d="M13 14h22M13 23h12M13 32h5M24 31l4.5 4.5L37 26"
        fill="none"
        stroke={colors.accentText}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default LogoMark;
