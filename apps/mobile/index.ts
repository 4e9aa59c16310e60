import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './src/Root';
import { realEdges } from './src/services/device/realEdges';
import { homeWidgets } from './src/widgets/homeWidgets';

registerRootComponent(() => createElement(Root, { edges: realEdges }));
homeWidgets?.answerWidgets(realEdges);
