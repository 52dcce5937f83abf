import Svg, { Circle, Path } from 'react-native-svg';

import { Box } from '../Box';
import { palette } from './parts';
import { recordScenes } from './record-scenes';
import { setupScenes } from './setup-scenes';
import { siteScenes } from './site-scenes';
import { stateScenes } from './state-scenes';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 190;
const scenes = { ...siteScenes, ...setupScenes, ...recordScenes, ...stateScenes };

export type IllustrationName = keyof typeof scenes;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** A decorative scene on the backdrop that all illustrations share. */
export function Illustration({ name, width = VIEW_WIDTH }: IllustrationProps) {
  return (
    <Box aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path
          d="M104 6c52 0 87 42 87 88 0 54-42 90-100 90-48 0-91-32-82-74C19 62 40 6 104 6z"
          fill={palette.backdrop}
        />
        <Circle cx={26} cy={43} r={6} fill={palette.accent} />
        <Circle cx={176} cy={51} r={4} fill={palette.detail} />
        {scenes[name]}
      </Svg>
    </Box>
  );
}
