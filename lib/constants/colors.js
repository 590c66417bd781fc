export const colors = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  backgroundDyslexic: '#F8EDD3',
  surfaceDyslexic: '#FFF9E9',
  textPrimary: '#16335B',
  textSecondary: '#55647D',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#D5DEEE',
  // Text on `primary` is always `textPrimary`; white has too little contrast.
  primary: '#FFA126',
  primaryBorder: '#DE7A00',
  primaryText: '#A84700',
  primaryContainer: '#FFF0D9',
  // Contrast 3.3 on `background`: for icons, not text.
  primaryIcon: '#D96400',
  dark: '#16335B',
  darkBorder: '#0A1C38',
  highlight: '#FFDD75',
  success: '#12724A',
  successContainer: '#DFF6E9',
  error: '#B52543',
  errorBorder: '#85152E',
  errorContainer: '#FDE9ED',
  outline: '#7F8BA0',
  divider: '#E1E5EE',
  shadow: '#16335B1A',
  scrim: '#0E1F3B99',
  transparent: 'transparent'
}

/** Pastel backgrounds for sprites and illustrations. */
export const tints = {
  blue: '#DEF1FF',
  purple: '#ECE7FF',
  green: '#E0F5DF',
  orange: '#FFF0D9',
  peach: '#FFE9DC',
  pink: '#FFE5EF',
  teal: '#DAF2F2'
}
