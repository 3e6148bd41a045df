import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const tone = (text, fill, border) => ({ text, fill, border });

const palettes = {
  light: {
    ground: '#F7F7F5',
    card: '#FFFFFF',
    sunken: '#EEEFEC',
    border: '#DEDFDC',
    outline: '#85898E',
    text: '#101112',
    muted: '#4F5459',
    primary: '#101112',
    onPrimary: '#FFFFFF',
    accent: '#B4400A',
    scrim: 'rgba(16, 17, 18, 0.55)',
    tones: {
      neutral: tone('#3F4449', '#F1F2F0', '#B9BCBF'),
      info: tone('#14489E', '#EDF3FE', '#93B2E6'),
      good: tone('#0A5F38', '#E9F7EF', '#7FC39F'),
      warning: tone('#6E4B00', '#FFF6DB', '#D9B44A'),
      danger: tone('#A3122A', '#FDEEF0', '#E595A1'),
      shed: tone('#552F9C', '#F3EFFC', '#B7A3E0'),
    },
  },
  dark: {
    ground: '#0E0F10',
    card: '#191B1D',
    sunken: '#24272A',
    border: '#33363A',
    outline: '#7C8187',
    text: '#F4F4F2',
    muted: '#B0B5BA',
    primary: '#F4F4F2',
    onPrimary: '#101112',
    accent: '#FF9257',
    scrim: 'rgba(0, 0, 0, 0.7)',
    tones: {
      neutral: tone('#D0D3D6', '#24272A', '#565B60'),
      info: tone('#A9C7FA', '#14233D', '#39588C'),
      good: tone('#8FDDB2', '#0F2B1D', '#2E6B4A'),
      warning: tone('#F3D27A', '#30260A', '#7A6220'),
      danger: tone('#FCA9B4', '#3A141B', '#8C3945'),
      shed: tone('#CDBAF7', '#261B3F', '#5C4692'),
    },
  },
};

/** The sign-in hero, camera and photo viewer are dark in either scheme. */
export const night = palettes.dark;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { badge: 4, card: 8, sheet: 16 };
export const TARGET = 48;
export const WIDE_FROM = 900;
export const RAIL_WIDTH = 216;

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  bold: 'IBMPlexSans_700Bold',
  mono: 'JetBrainsMono_600SemiBold',
};

/** `light` or `dark`. It is read from the device once, since in a browser each reading adds a listener on every draw. */
export const Scheme = createContext('light');

const useScheme = () => useContext(Scheme);

export const useColors = () => palettes[useScheme()];

/** `const useStyles = themed((colors) => ({ ... }))` builds each scheme's sheet once. */
export function themed(describe) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  };
}
