// Design tokens of the phone app and the web version. Every text color has a contrast of 4.5:1 on its background.

const SHARED_COLORS = {
  accent: '#F2A154',
  accentText: '#10375C',
  headerText: '#FFFFFF',
  headerSecondaryText: '#C5D4E5',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  headerBorder: 'rgba(255, 255, 255, 0.3)',
  successFill: '#3BB273',
  dangerFill: '#EF4444',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  viewerBackground: '#000000',
  shadow: 'rgba(16, 55, 92, 0.07)',
  floatingShadow: 'rgba(0, 0, 0, 0.3)',
  transparent: 'transparent',
};

export const COLORS = {
  light: {
    ...SHARED_COLORS,
    header: '#10375C',
    primary: '#10375C',
    primaryText: '#FFFFFF',
    background: '#F7F9FC',
    surface: '#FFFFFF',
    snackbar: '#1E293B',
    border: '#E2E8F0',
    controlBorder: '#8494AB',
    text: '#10375C',
    secondaryText: '#5B6B82',
    neutral: '#5B6B82',
    neutralBackground: '#EEF2F7',
    info: '#1D4ED8',
    infoBackground: '#DBEAFE',
    infoFill: '#10375C',
    warning: '#A85410',
    warningBackground: '#FDF0E1',
    success: '#15803D',
    successBackground: '#DCFCE7',
    danger: '#B91C1C',
    dangerBackground: '#FEE2E2',
  },
  dark: {
    ...SHARED_COLORS,
    header: '#12304F',
    primary: '#F2A154',
    primaryText: '#10375C',
    background: '#0F172A',
    surface: '#1E293B',
    snackbar: '#334155',
    border: '#334155',
    controlBorder: '#7787A0',
    text: '#F8FAFC',
    secondaryText: '#A9B6C8',
    neutral: '#A9B6C8',
    neutralBackground: '#273449',
    info: '#93C5FD',
    infoBackground: '#1D3557',
    infoFill: '#93C5FD',
    warning: '#F6B877',
    warningBackground: '#3A2E22',
    success: '#5FD497',
    successBackground: '#153A2B',
    danger: '#FCA5A5',
    dangerBackground: '#44222A',
  },
};

/** A tone names a pair of colors: `info` is text and `infoBackground` is its background. */
export const ORDER_STATUS_TONES = {
  new: 'neutral',
  scheduled: 'info',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

const AVATAR_TONES = ['warning', 'success', 'info', 'neutral'];

/** Returns the same tone for the same `name` on every device. */
export function getAvatarTone(name) {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export const TEXT_STYLES = {
  amount: {size: 32, lineHeight: 38, weight: 700},
  title: {size: 24, lineHeight: 30, weight: 700},
  metric: {size: 20, lineHeight: 26, weight: 700},
  heading: {size: 17, lineHeight: 22, weight: 700},
  button: {size: 16, lineHeight: 21, weight: 600},
  bodyStrong: {size: 15, lineHeight: 21, weight: 600},
  body: {size: 15, lineHeight: 21, weight: 400},
  chip: {size: 14, lineHeight: 19, weight: 500},
  captionStrong: {size: 13, lineHeight: 18, weight: 600},
  caption: {size: 13, lineHeight: 18, weight: 400},
  pill: {size: 12, lineHeight: 16, weight: 600},
  tab: {size: 11, lineHeight: 14, weight: 500},
};

export const SPACING = {gutter: 16, cardGap: 12, cardPadding: 16};
export const RADII = {control: 10, card: 14, header: 18, sheet: 20, pill: 999};
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
