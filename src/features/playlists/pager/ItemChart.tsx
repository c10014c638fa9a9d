import { memo, type ReactElement } from 'react';

import { ChartHeader, ChartView, type SectionFocus } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from './useItemDisplay';

interface ItemChartProps extends ItemSongProps {
  hasHeader: boolean;
  focus?: SectionFocus;
  isVisible: boolean;
}

export const ItemChart = memo(function ItemChart({
  item,
  song,
  hasHeader,
  focus,
  isVisible,
}: ItemChartProps): ReactElement {
  const { options, bandKey } = useItemDisplay({ item, song });
  return (
    <ChartView
      song={song}
      options={options}
      header={hasHeader ? <ChartHeader song={song} options={options} bandKey={bandKey} /> : null}
      focus={focus}
      isVisible={isVisible}
    />
  );
});
