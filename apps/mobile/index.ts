import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './src/Root';
import { realEdges } from './src/services/device/realEdges';

registerRootComponent(() => createElement(Root, { edges: realEdges }));
