// The Mantine theme. Components are configured by name, because importing one would add it to the sign-in page.
import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
} from '@mantine/core';
import {COLORS, RADII, TEXT_STYLES} from '@smetka/core/tokens';
import {TOKENS_BY_COLOR, getColorVariable} from './cssVariables';

// Mantine's styles take their neutral colors from `gray` in the light scheme and from `dark` in the dark one.
const GRAY_TOKENS = [
  'background',
  'neutralBackground',
  'border',
  'border',
  'controlBorder',
  'secondaryText',
  'secondaryText',
  'secondaryText',
  'text',
  'text',
];
const DARK_TOKENS = [
  'text',
  'secondaryText',
  'secondaryText',
  'controlBorder',
  'border',
  'border',
  'neutralBackground',
  'surface',
  'background',
  'background',
];

const INPUT_SETTINGS = {defaultProps: {size: 'md'}};
const INPUT_NAMES = [
  'Autocomplete',
  'NativeSelect',
  'Select',
  'TagsInput',
  'Textarea',
  'TextInput',
];

const buildHeading = ({size, lineHeight, weight}) => ({
  fontSize: rem(size),
  lineHeight: String(lineHeight / size),
  fontWeight: String(weight),
});

function resolveVariantColors(input) {
  const colors = defaultVariantColorsResolver(input);
  // Mantine puts white text on every fill, which is unreadable on orange.
  return input.variant === 'filled' && input.color in TOKENS_BY_COLOR
    ? {...colors, color: `var(--mantine-color-${input.color}-contrast)`}
    : colors;
}

export const theme = createTheme({
  black: COLORS.light.text,
  colors: {
    gray: GRAY_TOKENS.map(getColorVariable),
    dark: DARK_TOKENS.map(getColorVariable),
    ...Object.fromEntries(
      Object.keys(TOKENS_BY_COLOR).map(color => [
        color,
        colorsTuple(getColorVariable(color)),
      ]),
    ),
  },
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: 'Onest, system-ui, sans-serif',
  fontSizes: {
    xs: rem(TEXT_STYLES.pill.size),
    sm: rem(TEXT_STYLES.caption.size),
    md: rem(TEXT_STYLES.body.size),
    lg: rem(TEXT_STYLES.heading.size),
    xl: rem(TEXT_STYLES.metric.size),
  },
  headings: {
    sizes: {
      h1: buildHeading(TEXT_STYLES.title),
      h2: buildHeading(TEXT_STYLES.heading),
      h3: buildHeading(TEXT_STYLES.bodyStrong),
    },
  },
  radius: {
    sm: rem(6),
    md: rem(RADII.control),
    lg: rem(RADII.card),
    xl: rem(RADII.sheet),
  },
  defaultRadius: 'md',
  components: {
    ...Object.fromEntries(INPUT_NAMES.map(name => [name, INPUT_SETTINGS])),
    ActionIcon: {
      defaultProps: {variant: 'subtle', color: 'neutral', size: 'lg'},
    },
    Button: {defaultProps: {size: 'md'}},
    Checkbox: {
      defaultProps: {
        size: 'md',
        radius: 'sm',
        iconColor: getColorVariable('primaryText'),
      },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Menu: {defaultProps: {shadow: 'md', position: 'bottom-end'}},
    Popover: {defaultProps: {shadow: 'md'}},
    Switch: {defaultProps: {size: 'md', withThumbIndicator: false}},
  },
});
