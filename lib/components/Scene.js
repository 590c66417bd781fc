import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { backgrounds } from '../../assets/scenes/backgrounds'
import { themes } from '../constants/themes'
import { Hero } from './Hero'
import { Sprite } from './Sprite'
import { StandingSprite } from './StandingSprite'
import { VectorImage } from './VectorImage'

// All constants are in the background's units.
const BACKGROUND = { width: 390, height: 340, groundY: 300 }
const HERO = { width: 126, depthBelowGround: 8 }
const SPRITE_SIZE = 96
const MAX_FIGURE_SCALE = 1.65
const GROUP_COSTUMES = ['jungle', 'castle', 'city', 'mystery', 'space']

// `groundDepth` is shown below the figures' feet. Figures shrink until `minHeight` fits.
const crops = {
  full: { groundDepth: 40, minHeight: 255, heroLeft: 66, spriteRight: 44 },
  card: { groundDepth: 14, minHeight: 200, heroLeft: 66, spriteRight: 44 },
  banner: { groundDepth: 14, minHeight: 180, heroLeft: 68, spriteRight: 80 }
}

/**
 * A theme's picture with the hero and a node's sprite. It fills its parent's width. When `height` exceeds the
 * background, an open sky continues upward and any other background is enlarged.
 * `avatars` draws a row of heroes instead of one.
 *
 * @param {'full'|'card'|'banner'} props.crop
 */
export const Scene = ({ theme, avatar, avatars, spriteId, height, crop = 'full', hasStaticSprites = crop !== 'banner', children }) => {
  const [width, setWidth] = useState(BACKGROUND.width)
  const { groundDepth, minHeight, heroLeft, spriteRight } = crops[crop]
  const { skyColor, hasOpenSky, staticSprites } = themes[theme]
  const widthScale = width / BACKGROUND.width
  const scale = Math.min(widthScale, height / minHeight, MAX_FIGURE_SCALE)
  const groundOffset = groundDepth * scale
  const backgroundScale = hasOpenSky ? widthScale : Math.max(widthScale, (height - groundOffset) / BACKGROUND.groundY)
  const backgroundBottom = groundOffset - (BACKGROUND.height - BACKGROUND.groundY) * backgroundScale
  const heroBottom = groundOffset - HERO.depthBelowGround * scale
  const margin = (width - BACKGROUND.width * scale) / 2

  // A hidden screen reports a width of 0.
  const handleLayout = event => setWidth(event.nativeEvent.layout.width || width)

  return (
    <View onLayout={handleLayout} style={[styles.scene, { height, backgroundColor: skyColor }]}>
      <View style={[styles.layer, { left: (width - BACKGROUND.width * backgroundScale) / 2, bottom: backgroundBottom }]}>
        <VectorImage xml={backgrounds[theme]} width={BACKGROUND.width * backgroundScale} height={BACKGROUND.height * backgroundScale} />
        {hasStaticSprites && staticSprites.map(({ name, x, y, size }) => (
          <Sprite key={name} name={name} size={size * backgroundScale} style={[styles.layer, { left: x * backgroundScale, top: y * backgroundScale }]} />
        ))}
      </View>
      {spriteId && (
        <StandingSprite
          name={spriteId}
          size={SPRITE_SIZE * scale}
          style={[styles.layer, { right: margin + spriteRight * scale, bottom: groundOffset }]}
        />
      )}
      {avatar && (
        <Hero theme={theme} avatar={avatar} width={HERO.width * scale} style={[styles.layer, { left: margin + heroLeft * scale, bottom: heroBottom }]} />
      )}
      {avatars && <HeroGroup avatars={avatars} heroWidth={Math.min(HERO.width * scale, width / (avatars.length + 0.2))} bottom={heroBottom} />}
      {children}
    </View>
  )
}

const HeroGroup = ({ avatars, heroWidth, bottom }) => (
  <View style={[styles.group, { bottom }]}>
    {avatars.map((avatar, index) => (
      <Hero key={index} theme={GROUP_COSTUMES[index % GROUP_COSTUMES.length]} avatar={avatar} width={heroWidth} />
    ))}
  </View>
)

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
  layer: { position: 'absolute' },
  group: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', justifyContent: 'center' }
})
