import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditedRecord } from '~/components/forms';
import { EditPayRulesForm, INITIAL_RULES_ID } from '~/components/setup/settings/EditPayRulesForm';
import { useAccount } from '~/hooks/useAccount';

export default function EditPayRulesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { payRuleChanges } = useAccount();
  if (id === INITIAL_RULES_ID) {
    return <EditPayRulesForm change={null} />;
  }
  return (
    <EditedRecord records={payRuleChanges}>
      {(change, isDeleted) => <EditPayRulesForm change={change} isDeletedElsewhere={isDeleted} />}
    </EditedRecord>
  );
}
