/** Returns the `labelKey` and ISO `date` of the next or last event of `entitlement`, or `null` if it has none. */
export const findPlanDate = ({ status, willRenew, trialEndsAt, currentPeriodEnd }) => {
  if (status === 'trialing') return { labelKey: 'account.trialEndsOn', date: trialEndsAt ?? currentPeriodEnd }
  if (status === 'active') return { labelKey: willRenew ? 'account.renewsOn' : 'account.endsOn', date: currentPeriodEnd }
  if (status === 'expired') return { labelKey: 'account.endedOn', date: currentPeriodEnd }
  return null
}

/** Returns whether the store still has a subscription to manage, as opposed to a plan that must be bought. */
export const isManageable = ({ isEntitled, status }) => isEntitled || status === 'past_due'
