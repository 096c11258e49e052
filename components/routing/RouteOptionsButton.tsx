import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { AvoidOptions } from '@/lib/hooks/routing/useEditablePlan';

interface RouteOptionsButtonProps {
  options: AvoidOptions;
  onChange: (changes: Partial<AvoidOptions>) => void;
}

export function RouteOptionsButton({ options, onChange }: RouteOptionsButtonProps): ReactElement {
  const { t } = useTranslation(['routing', 'common']);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="tune-variant" label={t('options.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={t('options.title')}
        subtitle={t('options.subtitle')}
        onClose={() => setIsOpen(false)}
      >
        <ListSection color="surfaceVariant">
          <SwitchRow
            icon="highway"
            title={t('options.avoidMotorways')}
            isOn={options.avoidsMotorways}
            onChange={(avoidsMotorways) => onChange({ avoidsMotorways })}
          />
          <SwitchRow
            icon="boom-gate-outline"
            title={t('options.avoidTolls')}
            isOn={options.avoidsTolls}
            onChange={(avoidsTolls) => onChange({ avoidsTolls })}
          />
        </ListSection>
        <Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
