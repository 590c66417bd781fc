import { StyleSheet, View } from 'react-native'
import Svg, { Ellipse, Path } from 'react-native-svg'
import { colors } from '../constants/colors'
import { Sprite } from './Sprite'

/** One or three avatars behind an open book, 300 by 210 points. The first of `avatars` is in the middle. */
export const ReadingAvatars = ({ avatars: [centerAvatar, leftAvatar, rightAvatar] }) => (
  <View style={styles.frame}>
    {leftAvatar && <Sprite name={leftAvatar} size={88} style={styles.left} />}
    {rightAvatar && <Sprite name={rightAvatar} size={88} style={styles.right} />}
    <Sprite name={centerAvatar} size={128} style={styles.center} />
    <View style={styles.book}>
      <Svg width={200} height={112}>
        <Ellipse cx={100} cy={102} rx={96} ry={9} fill={colors.shadow} />
        <Path d='M23 6Q66-6 100 16Q134-6 177 6V40H23Z' fill={colors.surface} />
        <Path d='M28 9Q68 0 100 20Q132 0 172 9' fill='none' stroke={colors.divider} strokeWidth={1.5} />
        <Path d='M14 18Q14 12 20 12Q66 8 100 26V93Q64 78 20 80Q14 80 14 74Z' fill='#FFB13D' />
        <Path d='M186 18Q186 12 180 12Q134 8 100 26V93Q136 78 180 80Q186 80 186 74Z' fill='#FF9814' />
        <Path d='M100 27V92' stroke={colors.primaryBorder} strokeWidth={4} strokeLinecap='round' />
        <Path
          d='M34 63C52 66 56 40 73 40S98 64 114 63S136 52 140 38'
          fill='none'
          stroke={colors.dark}
          strokeWidth={5}
          strokeLinecap='round'
          strokeDasharray={[0.1, 9.4]}
        />
        <Path
          d='M159 25l3.600 7.600 8.400 1.100-6.100 5.800 1.500 8.300-7.400-4-7.400 4 1.500-8.300-6.100-5.800 8.400-1.100Z'
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin='round'
        />
      </Svg>
    </View>
  </View>
)

const styles = StyleSheet.create({
  frame: { width: 300, height: 210, marginTop: 40 },
  center: { position: 'absolute', left: 86, top: 2 },
  left: { position: 'absolute', left: 4, top: 56, transform: [{ rotate: '-12deg' }] },
  right: { position: 'absolute', right: 4, top: 54, transform: [{ rotate: '12deg' }] },
  book: { position: 'absolute', left: 50, bottom: 0 }
})
