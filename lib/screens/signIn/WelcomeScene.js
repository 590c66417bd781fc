import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'
import { Logo } from '../../components/Logo'
import { Scene } from '../../components/Scene'
import { colors } from '../../constants/colors'
import { radii, shadow, spacing } from '../../constants/layout'

const CLOUD_PATH = 'M8 30A8 8 0 0 1 10 14A15 15 0 0 1 38 9A11 11 0 0 1 54 15A7.500 7.500 0 0 1 56 30Z'

/** The castle scene with the app's logo. If `isCompact`, the logo moves to the corner so that it does not cover the hero. */
export const WelcomeScene = ({ height, isCompact }) => {
  const { top } = useSafeAreaInsets()

  return (
    <Scene theme='castle' avatar='panda' spriteId='dragon' height={height}>
      {!isCompact && <Cloud style={{ top: top + 104, left: -14 }} />}
      {!isCompact && <Cloud style={{ top: top + 76, right: 26 }} />}
      <Logo
        size={isCompact ? 'small' : 'large'}
        style={[styles.logo, isCompact && styles.compactLogo, { top: top + (isCompact ? spacing.xs : spacing.xxl) }]}
      />
    </Scene>
  )
}

const Cloud = ({ style }) => (
  <View style={[styles.cloud, style]}>
    <Svg width={64} height={32} viewBox='0 -2 64 32'>
      <Path d={CLOUD_PATH} fill={colors.surface} />
    </Svg>
  </View>
)

const styles = StyleSheet.create({
  cloud: { position: 'absolute', opacity: 0.45 },
  logo: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadow
  },
  compactLogo: { right: spacing.xs, padding: spacing.xxs, paddingRight: spacing.sm, borderRadius: radii.input }
})
