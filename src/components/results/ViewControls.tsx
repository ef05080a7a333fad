import { useLayoutState } from '@shopify/flash-list';
import { Activity, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { HOST_ORDERS, type HostOrder, type ScanRecord } from '../../core/results/hostRows';
import { Chip, ChipChoice } from '../common/Chip';
import { Wrap } from '../common/Layout';
import { AddressMap } from '../map/AddressMap';

interface Props {
  record: ScanRecord;
  order: HostOrder;
  onOrderChange(order: HostOrder): void;
}

/** The sort chips and the map toggle, followed by the map while it is visible. Render it inside a `CardList`. */
export const ViewControls = memo(function ViewControls({
  record: { scan, hosts },
  order,
  onOrderChange,
}: Props) {
  const { t } = useTranslation();
  const [isMapVisible, setMapVisible] = useLayoutState(false);
  return (
    <>
      <Wrap spread>
        <ChipChoice
          label={t('results.sortBy')}
          options={HOST_ORDERS}
          value={order}
          labelOf={(option) => t(`results.order.${option}`)}
          onChange={onOrderChange}
        />
        <Chip
          role="checkbox"
          icon="grid-outline"
          label={t('map.title')}
          checked={isMapVisible}
          onPress={() => setMapVisible(!isMapVisible)}
        />
      </Wrap>
      {/* React pre-renders hidden content at low priority, so the toggle only has to lay the map out. */}
      <Activity mode={isMapVisible ? 'visible' : 'hidden'}>
        <AddressMap labelled targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={hosts} />
      </Activity>
    </>
  );
});
