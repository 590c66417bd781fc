export { useAccount, useAddAdultBirthYear, useCreateExport, useDeleteAccount, useExports, useUpdateAccount } from './account'
export { useRequestCode, useSession, useSignOut, useUnsentRequestCount, useVerifyCode } from './auth'
export { ApiError, isOfflineError, isPaymentRequiredError } from './errors'
export { useStories } from './library'
export {
  useActivateProfile, useCreateProfile, useDeleteProfile, useProfile, useProfileDefaults, useProfiles, useUpdateProfile
} from './profiles'
export { useLevelChanges, useProgress } from './progress'
export { useCreateStory, useGenerateNode, useGenerateQuiz, useReadAgain, useStory, useStoryWrites, useUnreportStory } from './stories'
export { useEntitlement, useManageSubscription, useProducts, usePurchasePlan, useRestorePurchases } from './subscription'
export { useAddWords, useDeleteWord, useUpdateWord, useWords } from './words'
