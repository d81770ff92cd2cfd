import type { Decision, ModerationAction } from '@atobanashi/contract/features/moderation';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../core/context';
import { useToast } from '../../ui/Toast';
import { OUTCOME_LABELS } from './labels';
import { ModerationStore } from './moderation-store';

/** These actions close the reports of every target type. */
const RESOLVING_ACTIONS: ModerationAction[] = ['dismiss', 'hide', 'restore', 'suspend'];

interface DecisionRequest extends Decision {
  /** Hides the content targets before the action. */
  shouldAlsoHide?: boolean;
}

/** Returns a mutation that applies a decision to `targets` and confirms it with a toast. */
export function useDecision(targets: TargetKey[]): UseMutationResult<void, Error, DecisionRequest> {
  const { t } = useLingui();
  const store = useAccount().getStore(ModerationStore);
  const showToast = useToast();
  return useMutation({
    async mutationFn({ shouldAlsoHide, ...decision }) {
      if (shouldAlsoHide) {
        const contentTargets = targets.filter((target) => target.targetType !== 'user');
        await store.sendDecision(contentTargets, { ...decision, action: 'hide' });
      }
      const skippedCount = await store.sendDecision(targets, decision);
      if (skippedCount === 0 && RESOLVING_ACTIONS.includes(decision.action))
        store.removeQueueRows(targets);
      const outcome = t(OUTCOME_LABELS[decision.action]);
      showToast(skippedCount === 0 ? outcome : t`${outcome} (${skippedCount} skipped)`);
    },
    onSettled: () => store.refetchQueries(),
  });
}
