import { BottomSheet } from './BottomSheet'
import { Confirmation } from './Confirmation'

/** A `Confirmation` in its own sheet. Cancel calls `onClose`. */
export const ConfirmationSheet = ({ isVisible, onClose, ...confirmationProps }) => (
  <BottomSheet isVisible={isVisible} onClose={onClose}>
    <Confirmation {...confirmationProps} onCancel={onClose} />
  </BottomSheet>
)
