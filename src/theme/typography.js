import {TEXT_STYLES} from '@smetka/core/tokens';
import {RFValue} from 'react-native-responsive-fontsize';

const FONT_FAMILIES = {
  400: 'Onest-Regular',
  500: 'Onest-Medium',
  600: 'Onest-SemiBold',
  700: 'Onest-Bold',
};
const DESIGN_SCREEN_HEIGHT = 880;
const MAX_SCREEN_SCALE = 1.1;

/** The largest system font scale that layouts follow. */
export const MAX_FONT_SCALE = 1.6;

// Text grows a little on a tall phone, and never shrinks on a short one.
const scaleSize = size =>
  Math.min(
    Math.max(RFValue(size, DESIGN_SCREEN_HEIGHT), size),
    Math.round(size * MAX_SCREEN_SCALE),
  );

export const TYPOGRAPHY = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, {size, lineHeight, weight}]) => [
    variant,
    {
      fontFamily: FONT_FAMILIES[weight],
      fontSize: scaleSize(size),
      lineHeight: scaleSize(lineHeight),
    },
  ]),
);

/** Returns the style of a TextInput. iOS misplaces its text when it has a line height. */
export function getInputTypography(variant) {
  const {lineHeight, ...style} = TYPOGRAPHY[variant];
  return style;
}
