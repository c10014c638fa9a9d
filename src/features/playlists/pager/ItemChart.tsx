import { memo, type ReactElement } from 'react';

import { ChartHeader, ChartView } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from './useItemDisplay';

export const ItemChart = memo(function ItemChart({ item, song }: ItemSongProps): ReactElement {
  const { options, bandKey } = useItemDisplay({ item, song });
  return (
    <ChartView
      song={song}
      options={options}
      header={<ChartHeader song={song} options={options} bandKey={bandKey} />}
    />
  );
});
