import type { Person } from '@eightcount/contract/schemas/users';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/pictures/Avatar';
import { Text } from '../../components/text/Text';

export function PersonCard({ person, action }: { person: Person; action: ButtonProps }): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Avatar name={person.displayName} url={person.avatarUrl} size={40} />
      <Text variant="strong" numberOfLines={2} className="flex-1">
        {person.displayName}
      </Text>
      <Button kind="outline" {...action} />
    </Card>
  );
}
