/** Background color of each avatar, by sprite name. */
export const avatarColors = {
  'cat-face': '#D6E9FF',
  panda: '#D5F3DC',
  lion: '#FFE9B8',
  'tiger-face': '#D3F1F2',
  fox: '#E6DFFF',
  'dog-face': '#FFDDE8',
  'rabbit-face': '#D6E9FF',
  bear: '#D5F3DC',
  koala: '#FFE9B8',
  frog: '#D3F1F2',
  'monkey-face': '#E6DFFF',
  hamster: '#FFDDE8'
}

export const avatarIds = Object.keys(avatarColors)
