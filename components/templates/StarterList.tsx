import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { STARTERS, type StarterId } from '@/lib/templates/starters';
import { useTemplates } from './use-templates';

const STARTER_ICONS: Record<StarterId, IconName> = {
  'sales-tax': 'receipt-outline',
  markup: 'trending-up-outline',
  margin: 'pie-chart-outline',
};

/** Offers the starters that are not in the list yet, while the list is short. */
export function StarterList(): ReactNode {
  const { templates, addTemplate } = useTemplates();
  if (templates.length >= STARTERS.length) return null;
  const starters = STARTERS.filter(({ fields }) => templates.every(({ name }) => name !== fields.name));
  return (
    <Section title="Starters">
      <Card isList>
        {starters.map(({ id, description, fields }) => (
          <ListRow
            key={id}
            icon={STARTER_ICONS[id]}
            title={fields.name}
            subtitle={description}
            accessibilityHint="Adds it to your templates"
            accessory={<Icon name="add-circle-outline" size={24} color="accent" />}
            onPress={() => addTemplate(fields)}
          />
        ))}
      </Card>
    </Section>
  );
}
