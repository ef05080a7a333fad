import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanForm } from '../../core/forms/schemas';
import { toggled } from '../../core/lists';
import { portText, type PortSet } from '../../core/ports/portSet';
import { useCreate } from '../../hooks/useCreate';
import { usePortSetName } from '../../hooks/usePortSetName';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { Chip, ChipRow } from '../common/Chip';
import { SectionTitle } from '../common/SectionTitle';
import { PortSetPicker } from '../portSets/PortSetPicker';

interface Props {
  sets: readonly PortSet[];
  portSet: PortSet;
  unticked: number[];
  fill(choices: Partial<ScanForm>): void;
}

export function PortsSection({ sets, portSet, unticked, fill }: Props) {
  const { t } = useTranslation();
  const nameOf = usePortSetName();
  const { locked, gate } = usePremiumGate();
  const [picking, setPicking] = useState(false);
  const choose = (portSetId: string) => fill({ portSetId });
  const create = useCreate('PortSetEditor', choose);
  const ticked = portSet.entries.filter(({ port }) => !unticked.includes(port));

  return (
    <>
      <SectionTitle
        title={t('newScan.ports', { ticked: ticked.length, total: portSet.entries.length })}
        action={
          <Chip
            icon="chevron-down"
            label={t('newScan.portSet', { name: nameOf(portSet) })}
            onPress={() => setPicking(true)}
          />
        }
      />
      <ChipRow>
        {portSet.entries.map((entry) => (
          <Chip
            key={entry.port}
            role="checkbox"
            label={portText(entry)}
            checked={ticked.includes(entry)}
            onPress={() => fill({ unticked: toggled(unticked, entry.port) })}
          />
        ))}
      </ChipRow>
      {picking && (
        <PortSetPicker
          sets={sets}
          chosen={portSet}
          locked={locked}
          onPick={({ id, builtIn }) => (builtIn ? choose(id) : gate(() => choose(id)))}
          onNew={() => gate(create)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
