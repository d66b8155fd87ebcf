import { useRouter } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INITIAL_RULES_ID } from './EditPayRulesForm';

import { Icon, ListGroup, Tag, Text, Touchable } from '~/components/ui';
import { toDayNumber } from '~/domain/dates';
import { listPayRuleVersions, type PayRuleVersion } from '~/domain/profile/payRuleHistory';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';
import { describePayRules, describeVacationCredit } from '~/locales/setupText';

const STATUS_TONES = { current: 'positive', upcoming: 'onboard', replaced: 'warning' } as const;

function VersionRow({ change, fields, status }: PayRuleVersion): ReactElement {
  const router = useRouter();
  const format = useFormat();
  const label = change
    ? t('setup.payRules.fromDate', { date: format.formatDate(toDayNumber(change.effectiveDate)) })
    : t('setup.payRules.initial');
  const tag =
    status === 'past'
      ? null
      : { label: t(`setup.payRules.status.${status}`), tone: STATUS_TONES[status] };
  const captions = [describePayRules(fields, format), describeVacationCredit(fields, format)];

  return (
    <Touchable
      aria-label={compact([label, tag?.label, ...captions]).join(', ')}
      onPress={() => router.push(`/pay-rules/${change?.id ?? INITIAL_RULES_ID}/edit`)}
      className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="row" className="shrink">
            {label}
          </Text>
          {tag && <Tag {...tag} className="self-center py-0.5" />}
        </View>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

/** Every set of pay rules, newest first. A row opens its editor. */
export function PayRuleHistory(): ReactElement {
  const versions = listPayRuleVersions(useAccount(), useToday());
  return (
    <ListGroup title={t('setup.payRules.history')}>
      {versions.map((version) => (
        <VersionRow key={version.change?.id ?? INITIAL_RULES_ID} {...version} />
      ))}
    </ListGroup>
  );
}
