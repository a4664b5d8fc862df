// Publishes the design tokens as CSS variables, and points Mantine's own variables at them.
import {rem} from '@mantine/core';
import {COLORS, RADII, TEXT_STYLES} from '@smetka/core/tokens';

const convertToKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

export const getColorVariable = token =>
  `var(--color-${convertToKebabCase(token)})`;

const describeTone = tone => ({
  text: tone,
  light: `${tone}Background`,
  contrast: 'surface',
});

/** For each Mantine color, the tokens of its text, its light background and the text on its fill. */
export const TOKENS_BY_COLOR = {
  primary: {
    text: 'primary',
    light: 'neutralBackground',
    contrast: 'primaryText',
  },
  accent: {...describeTone('warning'), contrast: 'accentText'},
  neutral: describeTone('neutral'),
  info: describeTone('info'),
  warning: describeTone('warning'),
  success: describeTone('success'),
  danger: describeTone('danger'),
};

const TOKENS_BY_MANTINE_VARIABLE = {
  'primary-color-contrast': 'primaryText',
  'color-text': 'text',
  'color-body': 'surface',
  'color-error': 'danger',
  'color-success': 'success',
  'color-placeholder': 'secondaryText',
  'color-dimmed': 'secondaryText',
  'color-anchor': 'warning',
  'color-default': 'surface',
  'color-default-hover': 'neutralBackground',
  'color-default-color': 'text',
  'color-default-border': 'border',
};

function buildVariables(prefix, valuesByName, formatValue = String) {
  return Object.fromEntries(
    Object.entries(valuesByName).map(([name, value]) => [
      `--${prefix}-${convertToKebabCase(name)}`,
      formatValue(value),
    ]),
  );
}

function buildVariantVariables([color, {text, light, contrast}]) {
  return buildVariables(`mantine-color-${color}`, {
    text: getColorVariable(text),
    contrast: getColorVariable(contrast),
    filledHover: `color-mix(in srgb, ${getColorVariable(color)} 92%, ${getColorVariable('viewerBackground')})`,
    light: getColorVariable(light),
    lightHover: getColorVariable(light),
    lightColor: getColorVariable(text),
    outline: getColorVariable(text),
    outlineHover: getColorVariable(light),
  });
}

function buildSchemeVariables(colors) {
  return Object.assign(
    buildVariables('color', colors),
    buildVariables('mantine', TOKENS_BY_MANTINE_VARIABLE, getColorVariable),
    ...Object.entries(TOKENS_BY_COLOR).map(buildVariantVariables),
  );
}

const formatFont = ({size, lineHeight, weight}) =>
  `${weight} ${rem(size)} / ${rem(lineHeight)} var(--mantine-font-family)`;

export function resolveCssVariables() {
  return {
    variables: {
      ...buildVariables('radius', RADII, rem),
      ...buildVariables('font', TEXT_STYLES, formatFont),
      '--color-row-highlight':
        'color-mix(in srgb, var(--color-neutral-background) 70%, var(--color-surface))',
      '--shadow-card': '0 1px 4px var(--color-shadow)',
    },
    light: buildSchemeVariables(COLORS.light),
    dark: buildSchemeVariables(COLORS.dark),
  };
}
