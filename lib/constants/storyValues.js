/** Sprite name of each value that a story can convey. */
export const valueSprites = {
  kindness: 'red-heart',
  curiosity: 'light-bulb',
  perseverance: 'mountain',
  honesty: 'gem-stone',
  courage: 'shield',
  teamwork: 'handshake'
}
