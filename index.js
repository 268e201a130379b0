import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import {createAppServices} from '@app/createAppServices';
import {createNativeServices} from '@nativeModules/adapters/createNativeServices';
import {App} from './App';
import {name as appName} from './app.json';

// The services live outside React, because monitoring continues after Android
// destroys the activity. Creating them here also registers the foreground
// service's task and its background event handler at module level.
const services = createAppServices(createNativeServices());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
