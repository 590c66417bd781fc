/** The number of stories after which the server marks a practice word as mastered. */
export const MASTERY_STORY_COUNT = 5
