import { dependencies } from '../../package.json'
import { avatarIds } from '../../lib/constants/avatars'
import { colors } from '../../lib/constants/colors'
import { licenseNotices } from '../../lib/constants/licenses'
import { sprites } from '../../lib/constants/sprites'
import { valueSprites } from '../../lib/constants/storyValues'
import { themes } from '../../lib/constants/themes'

const MIN_TEXT_CONTRAST = 4.5

// WCAG 2 relative luminance.
const calculateLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const calculateContrast = (...pair) => {
  const luminances = pair.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

it.each([
  ['textPrimary', 'primary'],
  ['textPrimary', 'highlight'],
  ['textSecondary', 'background'],
  ['textSecondary', 'backgroundDyslexic'],
  ['textSecondary', 'divider'],
  ['textInverse', 'error'],
  ['textInverseSecondary', 'dark'],
  ['primaryText', 'primaryContainer'],
  ['success', 'successContainer'],
  ['error', 'errorContainer']
])('%s has text contrast on %s', (foreground, background) => {
  expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})

it.each(Object.entries(themes))('the %s accent has text contrast on its container', (_, { accent, container }) => {
  expect(calculateContrast(accent, container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})

it('has an image for every avatar, value and theme sprite', () => {
  const themeSprites = Object.values(themes).flatMap(theme => [theme.coverSpriteId, ...theme.staticSprites.map(({ name }) => name)])
  expect([...avatarIds, ...Object.values(valueSprites), ...themeSprites].filter(name => !sprites[name])).toEqual([])
})

it('has a license notice for every runtime dependency (run `node scripts/updateLicenses.js`)', () => {
  expect(Object.keys(dependencies).filter(name => !licenseNotices.some(({ id }) => id === name))).toEqual([])
})
