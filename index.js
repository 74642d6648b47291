import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createReleaseDependencies } from './src/app/createReleaseDependencies';

const dependencies = createReleaseDependencies();

AppRegistry.registerComponent(appName, () => () => createElement(App, { dependencies }));
