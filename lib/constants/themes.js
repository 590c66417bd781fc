/**
 * Colors and art of each story theme. `skyColor` is the top color of the background, which can continue
 * upward if `hasOpenSky`. `staticSprites` are positioned in the background's 390 by 340 units.
 */
export const themes = {
  space: {
    accent: '#5B3FC4',
    container: '#ECE7FF',
    skyColor: '#191552',
    statusBarStyle: 'light',
    icon: 'rocket',
    coverSpriteId: 'rocket',
    hasOpenSky: true,
    hasHelmet: true,
    staticSprites: [
      { name: 'ringed-planet', x: 298, y: 108, size: 70 },
      { name: 'rocket', x: 4, y: 196, size: 70 }
    ]
  },
  ocean: {
    accent: '#0966B0',
    container: '#DEF1FF',
    skyColor: '#62DCEB',
    statusBarStyle: 'dark',
    icon: 'fish',
    coverSpriteId: 'octopus',
    hasOpenSky: false,
    hasHelmet: true,
    staticSprites: [
      { name: 'tropical-fish', x: 296, y: 112, size: 54 },
      { name: 'coral', x: 6, y: 244, size: 62 }
    ]
  },
  jungle: {
    accent: '#1A733D',
    container: '#E0F5DF',
    skyColor: '#8FE0C8',
    statusBarStyle: 'dark',
    icon: 'leaf',
    coverSpriteId: 'parrot',
    hasOpenSky: false,
    hasHelmet: false,
    staticSprites: [
      { name: 'butterfly', x: 262, y: 110, size: 38 },
      { name: 'hibiscus', x: 22, y: 276, size: 42 }
    ]
  },
  castle: {
    accent: '#B32A68',
    container: '#FFE5EF',
    skyColor: '#F79CC4',
    statusBarStyle: 'dark',
    icon: 'chess-rook',
    coverSpriteId: 'dragon',
    hasOpenSky: true,
    hasHelmet: false,
    staticSprites: [
      { name: 'sparkles', x: 300, y: 112, size: 46 },
      { name: 'tulip', x: 22, y: 266, size: 40 }
    ]
  },
  city: {
    accent: '#B23F10',
    container: '#FFE9DC',
    skyColor: '#66BEFF',
    statusBarStyle: 'dark',
    icon: 'city',
    coverSpriteId: 'taxi',
    hasOpenSky: true,
    hasHelmet: false,
    staticSprites: [
      { name: 'balloon', x: 304, y: 106, size: 52 },
      { name: 'deciduous-tree', x: -2, y: 208, size: 76 }
    ]
  },
  mystery: {
    accent: '#0D6672',
    container: '#DAF2F2',
    skyColor: '#111F47',
    statusBarStyle: 'light',
    icon: 'magnifying-glass',
    coverSpriteId: 'owl',
    hasOpenSky: true,
    hasHelmet: false,
    staticSprites: [
      { name: 'full-moon', x: 286, y: 110, size: 60 },
      { name: 'mushroom', x: 24, y: 266, size: 36 }
    ]
  }
}

export const themeIds = Object.keys(themes)
