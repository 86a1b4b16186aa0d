import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { StaffMember } from '@/domain/records';

interface MemberGridProps {
  members: StaffMember[];
  onSelect: (memberId: string) => void;
}

export function MemberGrid({ members, onSelect }: MemberGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" justify="center" align="stretch" wrap>
      {members.map(({ id, name, role }) => (
        <Touchable key={id} onPress={() => onSelect(id)} style={styles.tile}>
          <Card gap="sm" align="center" style={styles.card}>
            <Avatar name={name} size={56} />
            <Column>
              <Text variant="strong" align="center" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {t(`roles.${role}`)}
              </Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 150 },
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
