import { Platform } from 'react-native';

function ignoreTest() {}

/** `test`, under one platform's preset only. */
export const testOnAndroid = Platform.OS === 'android' ? test : ignoreTest;
export const testOnIos = Platform.OS === 'ios' ? test : ignoreTest;
