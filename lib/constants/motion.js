/** Animation durations in milliseconds. */
export const durations = { page: 250, sheet: 280, ring: 600, confetti: 1500, float: 2400 }
