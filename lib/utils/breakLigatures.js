/**
 * Puts a zero-width non-joiner inside ff, fi and fl, which the story fonts would draw as one glyph.
 * React Native does not apply `fontVariant: ['no-common-ligatures']` on a phone.
 */
export const breakLigatures = text => text.replace(/f(?=[fil])/g, 'f\u200C')
