import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** The cards of archived plans, folded away until asked for. */
export function EarlierPlans({ cards }: { cards: ReactNode[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (cards.length === 0) return null;
  return (
    <>
      <Button
        variant="quiet"
        icon={isOpen ? 'chevronUp' : 'chevronDown'}
        aria-expanded={isOpen}
        title={t('plans.earlier')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && cards}
    </>
  );
}
