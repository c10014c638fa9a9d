import { memo, type ReactElement } from 'react';

import { ChartHeader, ChartView, KeyNotices, type SectionFocus } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from './useItemDisplay';

export type ChartHeaderVariant = 'full' | 'keys' | 'none';

interface ItemChartProps extends ItemSongProps {
  headerVariant: ChartHeaderVariant;
  focus?: SectionFocus;
  isVisible: boolean;
}

export const ItemChart = memo(function ItemChart({
  item,
  song,
  headerVariant,
  focus,
  isVisible,
}: ItemChartProps): ReactElement {
  const { options, bandKey } = useItemDisplay({ item, song });
  const headers = {
    full: <ChartHeader song={song} options={options} bandKey={bandKey} />,
    keys: <KeyNotices options={options} bandKey={bandKey} />,
    none: null,
  };
  return (
    <ChartView
      song={song}
      options={options}
      header={headers[headerVariant]}
      focus={focus}
      isVisible={isVisible}
    />
  );
});
