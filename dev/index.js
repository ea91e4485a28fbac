import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { socket } from '../src/api/socket';
import { i18n } from '../src/i18n/i18n';
import { registerApp } from '../src/root';
import { createPushFake } from './push-fake';

function createAdapters() {
  // Required on demand, because each set throws on import on the other's platform.
  if (Platform.OS === 'web')
    return require('./browser/createBrowserAdapters').createBrowserAdapters();
  return require('../src/adapters/device/createDeviceAdapters').createDeviceAdapters();
}

const adapters = createAdapters();

// In the debugger's console: pushFake.emit({ title: 'Hello', path: '/academy' })
globalThis.pushFake = createPushFake(socket, adapters.push);

// In the debugger's console: i18n.changeLanguage('pt-BR')
globalThis.i18n = i18n;

registerApp({ ...adapters, push: globalThis.pushFake });
