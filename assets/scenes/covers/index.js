/**
 * The backgrounds as bitmaps, written by `node scripts/renderCovers.js`. A list draws these, because each
 * vector background mounts about 100 views.
 */
export const covers = {
  space: require('./space.webp'),
  ocean: require('./ocean.webp'),
  jungle: require('./jungle.webp'),
  castle: require('./castle.webp'),
  city: require('./city.webp'),
  mystery: require('./mystery.webp')
}

export const COVER_ASPECT_RATIO = 390 / 340
