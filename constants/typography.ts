import { Platform, type TextStyle } from 'react-native';

export type Weight = 400 | 500 | 600 | 700;

/** Each weight is a family of its own. Browsers need to be told what draws the scripts that Outfit lacks. */
export const font = (weight: Weight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> =>
  Platform.OS === 'web'
    ? { fontFamily: `Outfit${weight}, system-ui, sans-serif`, fontWeight: `${weight}` }
    : { fontFamily: `Outfit${weight}` };

const preset = (weight: Weight, fontSize: number, lineHeight: number, rest?: TextStyle): TextStyle => ({
  ...font(weight),
  fontSize,
  lineHeight,
  ...rest,
});

export const TEXT_PRESETS = {
  digits: preset(500, 48, 58, { fontVariant: ['tabular-nums'] }),
  display: preset(700, 34, 42, { letterSpacing: -0.5 }),
  title: preset(700, 24, 30, { letterSpacing: -0.3 }),
  heading: preset(700, 20, 26),
  subheading: preset(600, 18, 24),
  strong: preset(600, 16, 22),
  body: preset(400, 16, 22),
  label: preset(600, 14, 19),
  small: preset(400, 14, 19),
  caption: preset(500, 12, 16),
  kicker: preset(700, 12, 16, { letterSpacing: 2, textTransform: 'uppercase' }),
  chip: preset(700, 11, 14, { letterSpacing: 0.3, textTransform: 'uppercase' }),
};

export type TextPreset = keyof typeof TEXT_PRESETS;
