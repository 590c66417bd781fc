import { memo, useId } from 'react'
import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'

/** Draws SVG source so that it covers `width` by `height`, anchored at the bottom center. */
export const VectorImage = memo(function VectorImage ({ xml, width, height, style }) {
  // Gradient ids must be unique when the same image is drawn more than once.
  const idPrefix = useId()
  const scopedXml = xml.replace(/id="|url\(#/g, match => match + idPrefix)

  return (
    <View style={style}>
      <SvgXml xml={scopedXml} width={width} height={height} preserveAspectRatio='xMidYMax slice' />
    </View>
  )
})
