import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { BadgeList } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { Wrap } from '../../components/common/Layout';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { Hint } from '../../components/common/SectionTitle';
import { MAX_PORTS, portText, type PortSet } from '../../core/ports/portSet';
import { usePortSetName } from '../../hooks/usePortSetName';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { usePortSets } from '../../hooks/useStored';
import { useStack, type StackRoutes } from '../../navigation/routes';

export function PortSetsScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const query = usePortSets();
  const nameOf = usePortSetName();
  const { locked, gate } = usePremiumGate();
  const edit = (params: StackRoutes['PortSetEditor']) => gate(() => stack.navigate('PortSetEditor', params));

  const renderCard = (set: PortSet) => (
    <Card testID="port-set-card">
      <Wrap spread>
        <AppText strong>{nameOf(set)}</AppText>
        <Hint>
          {[t('portSet.count', { count: set.entries.length }), set.builtIn && t('portSet.readOnly')]
            .filter(Boolean)
            .join(' · ')}
        </Hint>
      </Wrap>
      <BadgeList labels={set.entries.map(portText)} maxCount={MAX_PORTS} />
      <Wrap>
        <Button
          look="plain"
          compact
          icon="copy-outline"
          label={t('portSet.duplicate')}
          locked={locked}
          onPress={() => edit({ portSetId: set.id, copy: true })}
        />
        {!set.builtIn && (
          <Button
            look="plain"
            compact
            icon="create-outline"
            label={t('common.edit')}
            locked={locked}
            onPress={() => edit({ portSetId: set.id })}
          />
        )}
      </Wrap>
    </Card>
  );

  return (
    <Screen
      tab
      title={t('tabs.portSets')}
      footer={<Button icon="add" label={t('portSet.new')} locked={locked} onPress={() => edit({})} />}
    >
      <Loaded queries={[query]}>
        {(sets) => (
          <CardList
            items={sets}
            getKey={({ id }) => id}
            renderItem={renderCard}
            footer={sets.length === 1 && <Hint centred>{t('portSet.onlyDefault')}</Hint>}
          />
        )}
      </Loaded>
    </Screen>
  );
}
