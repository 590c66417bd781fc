/** Animation durations in milliseconds. */
export const durations = { press: 80, page: 250, sheet: 280, ring: 600, confetti: 1500, float: 2400 }
