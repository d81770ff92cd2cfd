import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';
import type { EditablePost } from './post-kinds';

const EDITORS = {
  experience: { label: msg`Write about a date`, screen: 'NewExperience' },
  question: { label: msg`Ask a question`, screen: 'NewQuestion' },
} as const;

/** The action of an empty state that invites a post. */
export const NewPostButton = observer(function NewPostButton({
  kind,
}: Pick<EditablePost, 'kind'>): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  const navigation = useRootNavigation();
  const { label, screen } = EDITORS[kind];
  return (
    <Button
      variant="secondary"
      label={t(label)}
      isDisabled={!canWrite}
      onPress={() => navigation.navigate(screen)}
    />
  );
});
