import type { Page } from '@eightcount/contract/schemas/common';
import type { Plan } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded, type Loadable } from '../../components/feedback/Loaded';

interface Props {
  from: Loadable<Page<Plan>>;
  emptyText: string;
  children: (plan: Plan) => ReactNode;
}

export function PlanList({ from, emptyText, children: renderPlan }: Props): ReactNode {
  return (
    <Loaded from={from}>
      {({ items }) =>
        items.length > 0 ? (
          <View className="gap-3">{items.map(renderPlan)}</View>
        ) : (
          <EmptyState icon="wallet-membership" text={emptyText} />
        )
      }
    </Loaded>
  );
}
