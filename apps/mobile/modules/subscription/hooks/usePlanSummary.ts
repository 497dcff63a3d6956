import { useAccount } from '@/data';
import { toCalendarDate } from '@/domain/calendar';
import { countTrialDaysLeft, getPlan, type Plan } from '@/domain/plan';
import { formatDateWithYear } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/quantities';
import { useNow } from '@/shared/hooks/useNow';

interface PlanSummary {
  plan: Plan;
  title: string;
  detail: string;
}

export function usePlanSummary(): PlanSummary {
  const account = useAccount();
  const now = useNow();
  const plan = getPlan(account, now);
  if (plan === 'trial') {
    const daysLeft = formatCount(countTrialDaysLeft(account, now), 'day');
    return { plan, title: 'Free trial', detail: `${daysLeft} left, with everything in Pro` };
  }
  if (account.proExpiresAt === null) {
    return { plan, title: 'Free plan', detail: 'Logging and Insights are always free' };
  }
  const expiryDate = formatDateWithYear(toCalendarDate(account.proExpiresAt));
  return plan === 'pro'
    ? { plan, title: 'Milktrail Pro', detail: `Active until ${expiryDate}` }
    : { plan, title: 'Free plan', detail: `Pro ended on ${expiryDate}` };
}
