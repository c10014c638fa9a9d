import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { APP_PATH, PHONE_VIEWPORT } from './constants';

/** The bezel, plus a margin above and below it. */
const FRAME_OVERHEAD_PX = 96;

/** The iframe gives the app a phone-sized window, which `Modal` and `Dimensions` depend on. */
export function PhoneFrame(): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scale = Math.min(1, windowHeight / (PHONE_VIEWPORT.height + FRAME_OVERHEAD_PX));

  return (
    <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
      <iframe title="Kvinta" src={APP_PATH} {...PHONE_VIEWPORT} />
    </div>
  );
}
