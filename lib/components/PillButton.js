import { Button } from './Button'

/** The white, rounded button of a screen header. */
export const PillButton = props => <Button variant='pill' {...props} />
