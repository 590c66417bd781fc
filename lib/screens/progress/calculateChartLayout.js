import { scaleLinear, scalePoint } from 'd3-scale'
import { area, line } from 'd3-shape'

const INSETS = { top: 12, right: 10, bottom: 8, left: 40 }
const MIN_WPM_RANGE = 20
const TICK_COUNT = 3

const calculateDomain = (values) => {
  const [min, max] = [Math.min(...values), Math.max(...values)]
  const padding = Math.max(0, MIN_WPM_RANGE - (max - min)) / 2
  return [Math.max(0, min - padding), max + padding]
}

/** Returns the coordinates and SVG paths of the chart of `points` (`{ date, wpm }`, at least one). */
export const calculateChartLayout = ({ points, width, height }) => {
  const [left, right, bottom] = [INSETS.left, width - INSETS.right, height - INSETS.bottom]
  const scaleX = scalePoint(points.map(({ date }) => date), [left, right])
  const scaleY = scaleLinear(calculateDomain(points.map(({ wpm }) => wpm)), [bottom, INSETS.top]).nice(TICK_COUNT)
  const [minWpm, maxWpm] = scaleY.domain()
  const coordinates = points.map(({ date, wpm }) => [scaleX(date), scaleY(wpm)])

  return {
    left,
    coordinates,
    ticks: [minWpm, Math.round((minWpm + maxWpm) / 2), maxWpm].map((wpm) => ({ wpm, y: scaleY(wpm) })),
    linePath: line()(coordinates),
    areaPath: area().y0(bottom)(coordinates)
  }
}
